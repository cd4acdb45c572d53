const START_TIMEOUT_MS = 1000;
const STATE_POLL_INTERVAL_MS = 10;

/**
 * Returns the only function that may resume `context`. Android's resume() resolves while the stream
 * is still starting, and a second call in that time silences the stream for good.
 */
export function createContextStarter(context) {
  let pendingStart = null;

  async function startContext() {
    await context.resume();
    const deadlineMs = performance.now() + START_TIMEOUT_MS;
    while (context.state === 'suspended' && performance.now() < deadlineMs) {
      await new Promise((resolve) => setTimeout(resolve, STATE_POLL_INTERVAL_MS));
    }
  }

  return async function ensureRunning() {
    if (context.state === 'running') return;
    pendingStart ??= startContext().finally(() => {
      pendingStart = null;
    });
    await pendingStart;
  };
}
