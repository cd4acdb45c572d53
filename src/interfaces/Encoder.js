/**
 * Turns a recording into a compressed file. The entry point hands one in as `adapters.encoder`.
 *
 * `encode` reads `wavPath` from the file store and resolves to the path of the file that it wrote
 * there: the same name with the format as its extension. It reports progress from 0 to 1. It
 * rejects on an error or when `signal` aborts, and the caller then deletes any partial output.
 *
 * @typedef {object} Encoder
 * @property {(wavPath: string, format: 'mp3' | 'ogg', onProgress: (progress: number) => void, signal: AbortSignal) => Promise<string>} encode
 */
