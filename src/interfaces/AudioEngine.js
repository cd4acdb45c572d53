/**
 * Low-latency sound with pedals, live input and capture. The entry point hands one in as
 * `adapters.audioEngine`. Without one, notes play through expo-audio.
 *
 * @typedef {object} AudioEngine
 * @property {number[]} bufferFrameOptions The buffer sizes that the system grants. Empty when fixed.
 * @property {(options: { bufferFrames: number }) => Promise<AudioSession>} start
 *
 * @typedef {object} AudioSession
 * @property {number} sampleRate
 * @property {(id: string, sampleSet: SampleSet) => void} loadSampleSet Takes ownership of the buffers.
 * @property {(notes: EngineNote[]) => void} playNotes Delays count from one instant of the audio clock.
 * @property {(string: number) => void} dampString
 * @property {() => void} dampAll Also drops notes that are still delayed.
 * @property {(pedals: object[]) => void} setPedals PedalInstances in processing order.
 * @property {() => Promise<InputDevice | null>} openInput Starts unmonitored. Null when there is no input.
 * @property {() => Promise<void>} closeInput Releases the microphone.
 * @property {(options: { gainDb: number, monitor: boolean }) => void} setInputOptions
 * @property {() => Promise<{ ms: number, isEstimate: boolean } | null>} measureLatency
 * @property {(onChunk: (chunk: CaptureChunk) => void) => void} startCapture
 * @property {() => Promise<void>} stopCapture Resolves after the last chunk.
 * @property {() => Promise<void>} suspend
 * @property {() => void} resume
 * @property {() => Promise<void>} close
 * @property {(event: SessionEvent, listener: Function) => () => void} on Returns the unsubscriber.
 *
 * `inputLevel` carries the peak input level, `inputLost` follows an unplug (the input is closed by
 * then), and `interruption` means that the system took the audio device, as for a phone call.
 * @typedef {'inputLevel' | 'inputLost' | 'interruption'} SessionEvent
 *
 * @typedef {{ sampleRate: number, samples: Record<number, Int16Array> }} SampleSet
 * @typedef {{ name: string, isExternal: boolean }} InputDevice
 *
 * @typedef {object} EngineNote
 * @property {number} string Replaces the voice of this string.
 * @property {number} fret
 * @property {number} midi
 * @property {number} velocity
 * @property {string} sampleSetId
 * @property {number} sampleMidi
 * @property {number} rate
 * @property {number} gain
 * @property {boolean} [legato] Changes the pitch with no new attack.
 * @property {number} [delayMs]
 * @property {number} [durMs] Damps the note after this time.
 *
 * @typedef {object} CaptureChunk At most half a second of the mono signal after the pedals.
 * @property {Int16Array} pcm
 * @property {VoiceEvent[]} events
 *
 * A note's start, or without `midi` the end of the string's note. `tMs` counts from startCapture.
 * @typedef {{ tMs: number, string: number, fret?: number, midi?: number, velocity?: number }} VoiceEvent
 */
