// The audio thread stops answering when the system takes the audio device.
const REPLY_TIMEOUT_MS = 2000;

/** Pairs commands with the mixer's replies. A request that times out resolves to null. */
export function createRequestChannel(host) {
  const resolvers = new Map();
  let lastRequestId = 0;

  host.on('reply', ({ requestId, result }) => resolvers.get(requestId)?.(result));

  return function sendRequest(command) {
    const requestId = ++lastRequestId;
    return new Promise((resolve) => {
      const timer = setTimeout(() => settleRequest(null), REPLY_TIMEOUT_MS);
      function settleRequest(result) {
        clearTimeout(timer);
        resolvers.delete(requestId);
        resolve(result);
      }
      resolvers.set(requestId, settleRequest);
      host.sendCommands([{ ...command, requestId }]);
    });
  };
}
