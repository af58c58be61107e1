/** Returns enqueue(job), which runs asynchronous jobs one at a time in call order. A rejection affects only its job. */
export function createQueue() {
  let tail = Promise.resolve();

  return function enqueue(job) {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
