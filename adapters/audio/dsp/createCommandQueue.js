/** Holds each command until its `delayMs` has passed on the audio clock, to the nearest block. */
export function createCommandQueue(sampleRate) {
  'worklet';
  let entries = [];
  let currentFrame = 0;

  function add(command) {
    const frame = currentFrame + ((command.delayMs ?? 0) * sampleRate) / 1000;
    let index = entries.length;
    while (index > 0 && entries[index - 1].frame > frame) index--;
    entries.splice(index, 0, { frame, command });
  }

  function removeDelayed(type) {
    entries = entries.filter((entry) => entry.command.type !== type || entry.frame <= currentFrame);
  }

  function advance(frameCount, applyCommand) {
    while (entries.length > 0 && entries[0].frame < currentFrame + frameCount / 2) {
      applyCommand(entries.shift().command);
    }
    currentFrame += frameCount;
  }

  return { add, removeDelayed, advance };
}
