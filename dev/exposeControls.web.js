/** In a browser, the stand-ins are steered from the console: `standIns.billing.mode = 'fail'`. */
export function exposeControls(standIns) {
  window.standIns = standIns;
}
