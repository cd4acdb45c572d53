import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SAMPLE_ASSETS } from '../../../assets/samples';
import { STRINGS } from '../../constants/guitar';
import { getSampleSeconds, getVelocityGain, SAMPLE_MIDIS, selectSample } from '../../music/samples';
import { createTimerGroup } from '../../utils/createTimerGroup';

/** Phones cap the playback rate at 2, which is an octave. */
const MAX_LEGATO_SEMITONES = 12;

/** Plays the guitar's notes without an AudioEngine, on one preloaded expo-audio player per sample. */
export function createPlayerPool() {
  const timers = createTimerGroup();
  /** Sample MIDI number => player */
  const players = new Map();
  /** String number => { note, sampleMidi, endTimeMs } */
  const voices = new Map();

  const isSounding = (voice) => voice !== undefined && voice.endTimeMs > performance.now();

  function dampString(string) {
    const player = players.get(voices.get(string)?.sampleMidi);
    voices.delete(string);
    player?.pause();
    // Rewinding now keeps the seek out of the next touch. iOS seeks exactly only with 0 tolerance.
    player?.seekTo(0, 0, 0);
  }

  function dampAll() {
    timers.cancelAll();
    STRINGS.forEach(dampString);
  }

  function pluckNote(note) {
    STRINGS.filter((string) => string === note.string || !isSounding(voices.get(string))).forEach(
      dampString
    );
    // Two strings may need the same sample, and the second then takes the nearest free one.
    const busyMidis = [...voices.values()].map((voice) => voice.sampleMidi);
    const freeMidis = SAMPLE_MIDIS.filter((midi) => !busyMidis.includes(midi));
    const { sampleMidi, rate } = selectSample(note.midi, freeMidis);
    const player = players.get(sampleMidi);
    player.volume = getVelocityGain(note.velocity);
    player.setPlaybackRate(rate);
    player.play();
    const endTimeMs = performance.now() + (1000 * getSampleSeconds(sampleMidi)) / rate;
    voices.set(note.string, { note, sampleMidi, endTimeMs });
  }

  function playNote(note) {
    const voice = voices.get(note.string);
    const canChangeRate =
      note.legato &&
      isSounding(voice) &&
      Math.abs(note.midi - voice.sampleMidi) <= MAX_LEGATO_SEMITONES;
    if (canChangeRate) {
      players
        .get(voice.sampleMidi)
        .setPlaybackRate(selectSample(note.midi, [voice.sampleMidi]).rate);
      voice.note = note;
    } else {
      pluckNote(note);
    }
    if (note.durMs) timers.schedule(() => endNote(note), note.durMs);
  }

  function endNote(note) {
    if (voices.get(note.string)?.note === note) dampString(note.string);
  }

  function releasePlayers() {
    dampAll();
    for (const player of players.values()) {
      // remove() only unregisters the player; release() frees its native decoder.
      player.remove();
      player.release();
    }
    players.clear();
  }

  return {
    async loadSampleSet(id) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      releasePlayers();
      for (const midi of SAMPLE_MIDIS) {
        const player = createAudioPlayer(SAMPLE_ASSETS[id][midi], { keepAudioSessionActive: true });
        player.shouldCorrectPitch = false;
        players.set(midi, player);
      }
    },
    playNotes: (notes) =>
      notes.forEach((note) => timers.schedule(() => playNote(note), note.delayMs)),
    dampString,
    dampAll,
    close: releasePlayers,
  };
}
