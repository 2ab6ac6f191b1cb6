// A long task reports the fraction that is done to `onProgress`, which cancels the task by throwing.

export function ignoreProgress() {}

/** Returns the `onProgress` of a step that takes its task from fraction `start` to `end`. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress(start + Math.min(fraction, 1) * (end - start));
}
