/** Returns `enqueueTask(task)`, which runs tasks one at a time. A rejection blocks no later task. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives any rejection through `result`.
    lastTask = Promise.allSettled([result]);
    return result;
  };
}

/** Ends the current JavaScript task, so that pending touches and renders are processed. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
