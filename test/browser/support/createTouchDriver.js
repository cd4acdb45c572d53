/** Real multi-touch input through the DevTools protocol. Fingers are numbered by the caller. */
export async function createTouchDriver(page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map();
  const dispatchTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const driver = {
    pressFinger(id, point) {
      fingers.set(id, { id, ...point });
      return dispatchTouches('touchStart', [...fingers.values()]);
    },

    liftFinger(id) {
      const finger = fingers.get(id);
      fingers.delete(id);
      return dispatchTouches('touchEnd', [finger]);
    },

    /** Moves the fingers in `targets` ({ id: point }) together, in straight lines. */
    async moveFingers(targets, stepCount = 8) {
      for (let remaining = stepCount; remaining > 0; remaining--) {
        for (const [id, target] of Object.entries(targets)) {
          const finger = fingers.get(Number(id));
          finger.x += (target.x - finger.x) / remaining;
          finger.y += (target.y - finger.y) / remaining;
        }
        await dispatchTouches('touchMove', [...fingers.values()]);
      }
    },

    cancelFingers() {
      fingers.clear();
      return dispatchTouches('touchCancel', []);
    },

    async tapPoint(point) {
      await driver.pressFinger(0, point);
      await driver.liftFinger(0);
    },

    async dragFinger(from, to, stepCount) {
      await driver.pressFinger(0, from);
      await driver.moveFingers({ 0: to }, stepCount);
      // A finger that lifts while moving starts a fling, and Chromium then swallows the next tap.
      await page.waitForTimeout(100);
      await driver.liftFinger(0);
    },
  };
  return driver;
}
