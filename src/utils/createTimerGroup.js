/** Timeouts that can be cancelled together. A task without a delay runs synchronously. */
export function createTimerGroup() {
  const timers = new Set();

  return {
    schedule(task, delayMs) {
      if (!delayMs) {
        task();
        return;
      }
      const timer = setTimeout(() => {
        timers.delete(timer);
        task();
      }, delayMs);
      timers.add(timer);
    },
    cancelAll() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
  };
}
