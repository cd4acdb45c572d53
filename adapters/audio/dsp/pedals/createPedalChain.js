/** Runs the pedals in order. To add, remove or reorder without a click, all fade to dry and back. */
export function createPedalChain(sampleRate, parts) {
  'worklet';
  let slots = [];
  let pendingPedals = null;

  function applyPedals(pedals) {
    slots = pedals.map((pedal) => {
      const existingSlot = slots.find((candidate) => candidate.id === pedal.id);
      const slot = existingSlot ?? parts.createPedalSlot(sampleRate, parts, pedal);
      slot.setParams(pedal.params);
      slot.setEnabled(pedal.enabled);
      return slot;
    });
    pendingPedals = null;
  }

  function setPedals(pedals) {
    const hasSameOrder =
      pedals.length === slots.length &&
      pedals.every((pedal, index) => pedal.id === slots[index].id);
    if (hasSameOrder) applyPedals(pedals);
    else pendingPedals = pedals;
  }

  function clearTails() {
    slots.forEach((slot) => slot.clearTail());
  }

  function process(buffer, frameCount) {
    let isDry = true;
    for (let index = 0; index < slots.length; index++) {
      slots[index].process(buffer, frameCount, pendingPedals !== null);
      isDry = isDry && slots[index].isDry();
    }
    if (pendingPedals && isDry) applyPedals(pendingPedals);
  }

  return { setPedals, clearTails, process };
}
