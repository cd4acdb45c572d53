import { VIP_PRODUCT_ID } from '../../src/constants/vip';

/**
 * The tests that every Billing has to pass. `createRig` returns { billing, disconnectStore } for an
 * account that has bought nothing yet.
 */
export function describeBillingContract(name, createRig) {
  describe(`${name} meets the Billing contract`, () => {
    test('the price is text with a number in it', async () => {
      expect(await createRig().billing.getPrice()).toMatch(/\d/);
    });

    test('restore without a purchase is a definite no', async () => {
      expect(await createRig().billing.restore()).toEqual({ vip: false, purchaseToken: null });
    });

    test('a purchase returns a token, which restore and getStatus confirm', async () => {
      const { billing } = createRig();
      const purchase = await billing.buy(VIP_PRODUCT_ID);
      expect(purchase).toEqual({ vip: true, purchaseToken: expect.stringMatching(/./) });
      expect(await billing.restore()).toEqual(purchase);
      expect(await billing.getStatus(purchase.purchaseToken)).toEqual(purchase);
    });

    test('getStatus finds the purchase when the token is lost', async () => {
      const { billing } = createRig();
      const purchase = await billing.buy(VIP_PRODUCT_ID);
      expect(await billing.getStatus(null)).toEqual(purchase);
    });

    test.each(['buy', 'restore', 'getStatus'])(
      '%s without a connection is an error, never a no',
      async (method) => {
        const { billing, disconnectStore } = createRig();
        disconnectStore();
        expect(await billing[method](VIP_PRODUCT_ID)).toEqual({
          error: expect.stringMatching(/./),
        });
      }
    );
  });
}
