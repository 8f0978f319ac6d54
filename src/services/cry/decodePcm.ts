import {toByteArray} from 'base64-js';

const INT16_FULL_SCALE = 32_768;

/** Decodes little-endian Int16 PCM, the byte order of every supported phone, to [-1, 1). */
export function decodePcm(pcmBase64: string): Float32Array {
  const bytes = toByteArray(pcmBase64);
  const sampleCount = Math.floor(bytes.length / Int16Array.BYTES_PER_ELEMENT);
  const pcm = new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
  return new Float32Array(pcm).map(sample => sample / INT16_FULL_SCALE);
}
