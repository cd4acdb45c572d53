import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { getDefaultParams } from '../constants/pedals';
import { getById, removeById, updateById, upsertById } from '../utils/collections';
import { useDocuments } from './StorageContext';
import { useStore } from './useStore';

function createChainActions(store) {
  const updateChain = (change) =>
    store.update((pedals) =>
      change(pedals).map((pedal, order) => (pedal.order === order ? pedal : { ...pedal, order }))
    );

  return {
    addPedal: (kind) =>
      updateChain((pedals) => [
        ...pedals,
        { id: randomUUID(), kind, enabled: true, params: getDefaultParams(kind) },
      ]),
    removePedal: (id) => updateChain((pedals) => removeById(pedals, id)),
    setEnabled: (id, enabled) => updateChain((pedals) => updateById(pedals, id, { enabled })),
    setParam: (id, name, value) =>
      updateChain((pedals) =>
        updateById(pedals, id, { params: { ...getById(pedals, id).params, [name]: value } })
      ),
    movePedal: (id, toIndex) =>
      updateChain((pedals) => {
        const reordered = removeById(pedals, id);
        reordered.splice(Math.max(0, toIndex), 0, getById(pedals, id));
        return reordered;
      }),
    loadPreset: (preset) => updateChain(() => preset.pedals),
  };
}

/** The one chain that Play and Live Input share. */
export function usePedalboard() {
  const store = useDocuments().pedals;
  const actions = useMemo(() => createChainActions(store), [store]);
  return { pedals: useStore(store), actions };
}

/** Saving and deleting reject when the change cannot be stored. A repeated name replaces nothing. */
export function usePresets() {
  const { presets, pedals } = useDocuments();

  function savePreset(name) {
    const now = new Date().toISOString();
    const preset = {
      id: randomUUID(),
      name,
      pedals: pedals.getState(),
      createdAt: now,
      updatedAt: now,
    };
    return presets.commit((list) => upsertById(list, preset));
  }

  return {
    presets: useStore(presets),
    savePreset,
    deletePreset: (id) => presets.commit((list) => removeById(list, id)),
  };
}
