const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_DIRECTIONS = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };

/** View props that let a screen reader or a keyboard step a value. `onStep` receives 1 or -1. */
export function getAdjustableProps({ label, fraction, valueText, onStep }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    // Native accessibility values must be integers.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * fraction),
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      if (!KEY_DIRECTIONS[event.key]) return;
      event.preventDefault();
      onStep(KEY_DIRECTIONS[event.key]);
    },
  };
}
