/**
 * A full-screen ad, handed in as `adapters.adSlot`. Without one, the app shows no ads. The app calls
 * neither method for a VIP user or while offline, and ignores a rejection from either.
 *
 * @typedef {object} AdSlot
 * @property {() => Promise<boolean>} isReady May start loading an ad. Nothing loads before the first call.
 * @property {() => Promise<'shown' | 'not-ready'>} show Shows the ad at once or not at all.
 */
