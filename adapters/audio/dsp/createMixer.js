/**
 * The whole signal path, in mono: voices + input > pedals > limiter > capture > monitor mute.
 * `postMessage` sends a message to the JavaScript thread. Blocks have at most 128 frames.
 */
export function createMixer(sampleRate, parts, postMessage) {
  'worklet';
  const queue = parts.createCommandQueue(sampleRate);
  const capture = parts.createCapture(sampleRate, postMessage);
  const voices = parts.createVoices(sampleRate, capture);
  const inputStage = parts.createInputStage(sampleRate, postMessage);
  const pedalChain = parts.createPedalChain(sampleRate, parts);
  const limiter = parts.createLimiter(sampleRate);
  const latencyProbe = parts.createLatencyProbe();
  let isMuted = false;
  let isInputClosing = false;
  let outputGain = 1;

  function postReply(command, result) {
    postMessage({ type: 'reply', requestId: command.requestId, result });
  }

  const handlers = {
    loadSampleSet: (command) => voices.loadSampleSet(command.id, command.sampleSet),
    playNote: (command) => voices.playNote(command.note),
    dampString: (command) => voices.dampString(command.string),
    dampAll: () => voices.dampAll(),
    setPedals: (command) => pedalChain.setPedals(command.pedals),
    setInput: (command) => {
      inputStage.setGain(command.gain);
      isMuted = !command.monitor;
    },
    closeInput: () => {
      inputStage.setGain(0);
      isMuted = false;
      isInputClosing = true;
    },
    probeLatency: (command) =>
      latencyProbe.start(command.chirp, command.frameCount, (heard) => postReply(command, heard)),
    startCapture: () => capture.start(),
    stopCapture: (command) => {
      capture.stop();
      postReply(command, null);
    },
    ping: (command) => postReply(command, null),
  };

  function applyCommand(command) {
    handlers[command.type](command);
  }

  function applyMute(output, frameCount) {
    const targetGain = isMuted || isInputClosing || latencyProbe.isActive() ? 0 : 1;
    if (targetGain === 1 && outputGain === 1) return;
    const gainStep = (targetGain - outputGain) / frameCount;
    for (let frame = 0; frame < frameCount; frame++) output[frame] *= outputGain + gainStep * frame;
    outputGain = targetGain;
  }

  function enqueueCommand(command) {
    if (command.type === 'dampAll') queue.removeDelayed('playNote');
    queue.add(command);
  }

  function renderBlock(inputChannels, output, frameCount) {
    queue.advance(frameCount, applyCommand);
    output.fill(0);
    voices.render(output, frameCount);
    inputStage.render(inputChannels, output, frameCount);
    pedalChain.process(output, frameCount);
    limiter.process(output, frameCount);
    capture.write(output, frameCount);
    applyMute(output, frameCount);
    latencyProbe.process(inputChannels, output, frameCount);
    if (isInputClosing) {
      // Echoes of an unmonitored microphone must not become audible when the mute lifts.
      pedalChain.clearTails();
      isInputClosing = false;
    }
  }

  return { enqueueCommand, renderBlock };
}
