import { canShowAd } from '../utils/adPolicy';

/** An ad that is ready later than this would land on a screen that is already in use. */
export const READY_TIMEOUT_MS = 500;

/**
 * Returns the function to call after each change of screen. Nothing waits for it.
 * `getConditions` returns { isVip, isOnline, isRecording, routeName }.
 */
export function createAdPresenter(adSlot, getConditions) {
  let lastAdTimeMs = performance.now();
  const isAdAllowed = () =>
    canShowAd({ ...getConditions(), msSinceLastAd: performance.now() - lastAdTimeMs });

  return async function offerAd() {
    if (!adSlot || !isAdAllowed()) return;
    const requestTimeMs = performance.now();
    try {
      const isReady = await adSlot.isReady();
      if (!isReady || performance.now() - requestTimeMs > READY_TIMEOUT_MS || !isAdAllowed())
        return;
      lastAdTimeMs = performance.now();
      await adSlot.show();
    } catch {
      // A failed ad is not the user's concern.
    }
  };
}
