/**
 * The app store's billing, handed in as `adapters.billing`. Without one, the VIP screen says that
 * the store is not available.
 *
 * @typedef {object} Billing
 * @property {() => Promise<string>} getPrice The VIP price as the store formats it. May reject.
 * @property {(productId: string) => Promise<PurchaseResult>} buy
 * @property {() => Promise<PurchaseResult>} restore
 * @property {(purchaseToken: string | null) => Promise<PurchaseResult>} getStatus Shows no dialog.
 *
 * `vip` is a definite answer and changes the license. Anything less certain, such as a cancelled
 * dialog or no connection, is an `error` with the store's message for the user.
 * @typedef {{ vip: boolean, purchaseToken: string | null } | { error: string }} PurchaseResult
 */
