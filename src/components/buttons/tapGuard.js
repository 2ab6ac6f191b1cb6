// A double tap acts once, whichever control is under the finger by the second tap. The state is
// shared by all controls, because the first tap often closes a sheet or leaves the screen.
export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

let pendingTouch = null;
let lastTap = null;

/** Uses the event's own time: a render after the first tap can delay the handling of the second. */
function recordTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
  pendingTouch = { pageX, pageY, timestamp };
  return false;
}

function isSecondTap(firstTap, tap) {
  const distance = Math.hypot(tap.pageX - firstTap.pageX, tap.pageY - firstTap.pageY);
  return (
    tap.timestamp - firstTap.timestamp <= DOUBLE_TAP_INTERVAL_MS && distance <= DOUBLE_TAP_RADIUS
  );
}

/** Props for the View around a control whose handler is wrapped by `guardTap`. */
export const TOUCH_RECORDER_PROPS = { onStartShouldSetResponderCapture: recordTouch };

/** Wraps `handler` to ignore a second tap. An activation without a touch always runs it. */
export function guardTap(handler) {
  return (...args) => {
    const tap = pendingTouch;
    const isIgnored = tap && lastTap && isSecondTap(lastTap, tap);
    pendingTouch = null;
    lastTap = tap;
    return isIgnored ? undefined : handler(...args);
  };
}
