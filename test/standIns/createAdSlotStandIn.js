/** An AdSlot that draws nothing and counts its calls. Set `hasAd` to false for "not ready". */
export function createAdSlotStandIn() {
  const adSlot = {
    hasAd: true,
    requestCount: 0,
    shownCount: 0,
    async isReady() {
      adSlot.requestCount++;
      return adSlot.hasAd;
    },
    async show() {
      if (!adSlot.hasAd) return 'not-ready';
      adSlot.shownCount++;
      return 'shown';
    },
  };
  return adSlot;
}
