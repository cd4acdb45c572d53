/** Resolves after the next frame is on screen. */
export const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
