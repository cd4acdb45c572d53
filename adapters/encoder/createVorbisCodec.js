import { instantiate } from './generated/vorbis';

const QUALITY = 5;
const PARAMS_BYTES = 16;

const IMPORTS = {
  env: { emscripten_notify_memory_growth() {} },
  wasi_snapshot_preview1: {
    proc_exit(code) {
      throw new Error(`Vorbis encoder exited with code ${code}`);
    },
  },
};

function initializeEncoder(vorbis, sampleRate) {
  const paramsPointer = vorbis.malloc(PARAMS_BYTES);
  const params = new DataView(vorbis.memory.buffer, paramsPointer);
  params.setUint32(0, 1, true); // channel count
  params.setUint32(4, sampleRate, true);
  params.setFloat32(8, QUALITY, true);
  params.setUint32(12, Math.floor(Math.random() * 2 ** 32), true); // Ogg stream serial number
  const encoderPointer = vorbis.enc_init(paramsPointer);
  if (!encoderPointer) throw new Error(`Vorbis encoder rejected sampleRate ${sampleRate}`);
  return encoderPointer;
}

/** Each codec has its own 16 MB module instance, which is collected with it. */
export function createVorbisCodec(sampleRate) {
  const vorbis = instantiate(IMPORTS);
  vorbis._initialize();
  const encoderPointer = initializeEncoder(vorbis, sampleRate);

  function copyOutput(byteCount) {
    if (byteCount < 0) throw new Error(`Vorbis encoder returned error ${byteCount}`);
    const outputPointer = vorbis.enc_get_out_buf(encoderPointer);
    return new Uint8Array(vorbis.memory.buffer, outputPointer, byteCount).slice();
  }

  return {
    encode(pcm) {
      // Any call may grow the memory, so views of it are created afresh.
      const channelListPointer = vorbis.enc_get_pcm(encoderPointer, pcm.length);
      const channelPointer = new DataView(vorbis.memory.buffer).getUint32(channelListPointer, true);
      const input = new Float32Array(vorbis.memory.buffer, channelPointer, pcm.length);
      for (let frame = 0; frame < pcm.length; frame++) input[frame] = pcm[frame] / 32768;
      return copyOutput(vorbis.enc_encode(encoderPointer, pcm.length));
    },
    finish: () => copyOutput(vorbis.enc_flush(encoderPointer)),
  };
}
