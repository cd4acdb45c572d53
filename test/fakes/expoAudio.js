import { useEffect, useMemo } from 'react';

export const audioSystem = {
  reset() {
    Object.assign(audioSystem, {
      mode: {},
      players: new Set(),
      heardNotes: [],
      isMicrophoneGranted: true,
      promptCount: 0,
    });
  },
};

export async function setAudioModeAsync(mode) {
  audioSystem.mode = mode;
}

export function createAudioPlayer(source, options) {
  const player = {
    source,
    options,
    currentTime: 0,
    playing: false,
    playbackRate: 1,
    shouldCorrectPitch: true,
    play() {
      if (!audioSystem.players.has(player)) throw new Error('Cannot use a released shared object');
      player.playing = true;
      // The phone's silent switch is on.
      if (audioSystem.mode.playsInSilentMode) audioSystem.heardNotes.push(player);
    },
    pause() {
      player.playing = false;
    },
    async seekTo(seconds) {
      player.currentTime = seconds;
    },
    setPlaybackRate(rate) {
      player.playbackRate = Math.min(2, rate);
    },
    remove() {},
    release: () => audioSystem.players.delete(player),
  };
  audioSystem.players.add(player);
  return player;
}

export function useAudioPlayer(source, options) {
  const player = useMemo(() => createAudioPlayer(source, options), [source, options]);
  useEffect(() => player.release, [player]);
  return player;
}

export const useAudioPlayerStatus = ({ source, playing, currentTime }) => ({
  isLoaded: source !== null,
  playing,
  currentTime,
  error: null,
});

export const getRecordingPermissionsAsync = async () => ({
  granted: audioSystem.isMicrophoneGranted,
});

export function requestRecordingPermissionsAsync() {
  audioSystem.promptCount++;
  return getRecordingPermissionsAsync();
}
