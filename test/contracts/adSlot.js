/** The tests that every AdSlot has to pass. `createAdSlot` receives { hasAd }. */
export function describeAdSlotContract(name, createAdSlot) {
  describe(`${name} meets the AdSlot contract`, () => {
    test('a loaded ad is ready and is shown', async () => {
      const adSlot = createAdSlot({ hasAd: true });
      expect([await adSlot.isReady(), await adSlot.show()]).toEqual([true, 'shown']);
    });

    test('without an ad, show answers at once', async () => {
      const adSlot = createAdSlot({ hasAd: false });
      expect([await adSlot.isReady(), await adSlot.show()]).toEqual([false, 'not-ready']);
    });
  });
}
