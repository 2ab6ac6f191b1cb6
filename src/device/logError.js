/** Writes to the phone's own system log. Nothing leaves the phone. */
export function logError(error) {
  // eslint-disable-next-line no-console
  console.error(error);
}
