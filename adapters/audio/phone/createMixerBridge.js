import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { DSP_PARTS } from '../dsp/parts';

/**
 * A one-way queue to the audio thread, which has no message port. Every read of a synchronizable
 * copies its whole value, so the audio thread polls only `lastId`, and reads `batches` on a change.
 */
function createChannel() {
  const shared = { lastId: createSynchronizable(0), batches: createSynchronizable([]) };
  let lastId = 0;
  let batches = [];

  function publishBatches(nextBatches) {
    batches = nextBatches;
    shared.batches.setBlocking(batches);
  }

  return {
    shared,
    send(commands) {
      publishBatches([...batches, { id: ++lastId, commands }]);
      shared.lastId.setBlocking(lastId);
    },
    dropUnread: (type) =>
      publishBatches(batches.filter((batch) => batch.commands[0]?.type !== type)),
    acknowledge: (readId) => publishBatches(batches.filter((batch) => batch.id > readId)),
  };
}

/** Returns the worklet node's callback, and the functions that send it commands. */
export function createMixerBridge(sampleRate, onMessage) {
  // Sample sets have their own channel, so that no note has to copy megabytes.
  const channels = { samples: createChannel(), commands: createChannel() };
  const sharedChannels = { samples: channels.samples.shared, commands: channels.commands.shared };

  function receiveMessages(messages) {
    for (const message of messages) {
      if (message.type === 'acknowledge') channels[message.channelName].acknowledge(message.readId);
      else onMessage(message);
    }
  }

  function processBlock(inputs, outputs, frameCount) {
    'worklet';
    function createState() {
      const outbox = [];
      const mixer = DSP_PARTS.createMixer(sampleRate, DSP_PARTS, (message) => outbox.push(message));
      return { mixer, outbox, readIds: { samples: 0, commands: 0 }, hasFailed: false };
    }

    function readChannel(state, channelName, lastId) {
      const readId = state.readIds[channelName];
      if (lastId === readId) return;
      sharedChannels[channelName].batches.getBlocking().forEach((batch) => {
        const isUnread = batch.id > readId && batch.id <= lastId;
        if (isUnread) batch.commands.forEach(state.mixer.enqueueCommand);
      });
      state.readIds[channelName] = lastId;
      state.outbox.push({ type: 'acknowledge', channelName, readId: lastId });
    }

    // Each AudioContext has its own runtime, and only its global object outlives a call.
    if (!globalThis.amberfretAudio) globalThis.amberfretAudio = createState();
    const state = globalThis.amberfretAudio;
    try {
      // In this order, the sample set of every note that is read has been read too.
      const lastCommandId = sharedChannels.commands.lastId.getBlocking();
      readChannel(state, 'samples', sharedChannels.samples.lastId.getBlocking());
      readChannel(state, 'commands', lastCommandId);
      state.mixer.renderBlock(inputs, outputs[0], frameCount);
    } catch (error) {
      // An exception that leaves this callback terminates the app.
      outputs[0].fill(0);
      if (!state.hasFailed) state.outbox.push({ type: 'error', description: String(error) });
      state.hasFailed = true;
    }
    for (let channel = 1; channel < outputs.length; channel++) outputs[channel].set(outputs[0]);
    if (state.outbox.length > 0) scheduleOnRN(receiveMessages, state.outbox.splice(0));
  }

  return {
    processBlock,
    sendCommands: channels.commands.send,
    dropUnreadNotes: () => channels.commands.dropUnread('playNote'),
    sendSampleSet: (command) => channels.samples.send([command]),
  };
}
