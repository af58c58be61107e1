/** An event channel whose emit resolves after every listener, asynchronous ones included, has finished. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emit(...args) {
      await Promise.all([...listeners].map((listener) => listener(...args)));
    },
  };
}
