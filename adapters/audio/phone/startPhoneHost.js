import { createNanoEvents } from 'nanoevents';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { createContextStarter } from './createContextStarter';
import { createMixerBridge } from './createMixerBridge';
import { openPhoneInput } from './openPhoneInput';
import { PLAYBACK_SESSION } from './sessionOptions';

export async function startPhoneHost() {
  AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
  await AudioManager.setAudioSessionActivity(true);

  const emitter = createNanoEvents();
  const context = new AudioContext();
  const bridge = createMixerBridge(context.sampleRate, (message) =>
    emitter.emit(message.type, message)
  );
  const node = context.createWorkletProcessingNode(bridge.processBlock, 'AudioRuntime');
  // The library stops calling a node that no playing source feeds.
  const silentSource = context.createConstantSource();
  silentSource.offset.value = 0;
  silentSource.connect(node);
  node.connect(context.destination);
  const ensureRunning = createContextStarter(context);
  try {
    // Starting the source first would start the stream too, outside ensureRunning.
    await ensureRunning();
  } catch (error) {
    await context.close();
    throw error;
  }
  silentSource.start();

  function resume() {
    // This rejects during a phone call. The notes played meanwhile must not all sound after it.
    ensureRunning().catch(bridge.dropUnreadNotes);
  }

  emitter.on('error', ({ description }) => console.error(`Audio thread failed: ${description}`));
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') emitter.emit('interruption');
    else resume();
  });

  return {
    sampleRate: context.sampleRate,
    on: (type, listener) => emitter.on(type, listener),
    sendCommands: bridge.sendCommands,
    sendSampleSet: bridge.sendSampleSet,
    openInput: (onLost) => openPhoneInput({ context, mixerNode: node, ensureRunning, onLost }),
    // On Android this lowers the volume of other apps, so it is on only during a take.
    observeInterruptions: (isEnabled) =>
      AudioManager.observeAudioInterruptions(isEnabled && 'gainTransientMayDuck'),
    suspend: () => context.suspend(),
    resume,
    close() {
      subscription.remove();
      silentSource.stop();
      return context.close();
    },
  };
}
