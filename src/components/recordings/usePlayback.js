import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { openFileUri } from '../../services/files/fileStore';

// Without keepAudioSessionActive, a pause would end the iOS session that the engine plays in.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };
const END_TOLERANCE_MS = 30;

/** Undefined while the file opens, and null if it cannot be opened. */
function useFileUri(path) {
  const [uri, setUri] = useState();
  useEffect(() => {
    const opening = openFileUri(path).catch(() => null);
    opening.then((file) => setUri(file?.uri ?? null));
    return () => {
      opening.then((file) => file?.release());
    };
  }, [path]);
  return uri;
}

export function usePlayback({ audioPath, durationMs }) {
  const uri = useFileUri(audioPath);
  const player = useAudioPlayer(uri ?? null, PLAYER_OPTIONS);
  const status = useAudioPlayerStatus(player);
  const [speed, setSpeed] = useState(1);

  // Loading a source resets both settings.
  useEffect(() => {
    player.shouldCorrectPitch = true;
    player.setPlaybackRate(speed, 'high');
  }, [player, speed, status.isLoaded]);

  // Android stays in play mode at the end, and would start again on the next seek.
  useEffect(() => {
    if (status.didJustFinish) player.pause();
  }, [player, status.didJustFinish]);

  // iOS seeks exactly only with a tolerance of 0.
  const seekTo = (ms) => player.seekTo(ms / 1000, 0, 0);

  async function startPlayback() {
    if (1000 * player.currentTime >= durationMs - END_TOLERANCE_MS) await seekTo(0);
    player.play();
  }

  return {
    isReady: Boolean(uri),
    hasFailed: uri === null || Boolean(status.error),
    isPlaying: status.playing,
    positionMs: Math.min(durationMs, Math.round(1000 * status.currentTime)),
    speed,
    setSpeed,
    seekTo,
    togglePlayback: () => (status.playing ? player.pause() : startPlayback()),
  };
}
