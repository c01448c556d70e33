/** Returns `enqueue(task)`, which runs async tasks one at a time, in order, also after a failure. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
