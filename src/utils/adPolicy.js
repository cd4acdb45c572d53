const MIN_AD_INTERVAL_MS = 5 * 60 * 1000;

/** Nothing sounds on these screens. Play, Live Input and the lesson player are not among them. */
const AD_ROUTE_NAMES = ['Home', 'Lessons', 'Recordings'];

/** `msSinceLastAd` counts from launch until the first ad. */
export const canShowAd = ({ isVip, isOnline, isRecording, routeName, msSinceLastAd }) =>
  !isVip &&
  isOnline &&
  !isRecording &&
  AD_ROUTE_NAMES.includes(routeName) &&
  msSinceLastAd >= MIN_AD_INTERVAL_MS;
