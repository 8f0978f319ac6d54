import {fromByteArray} from 'base64-js';
import {decodePcm} from '../../../src/services/cry/decodePcm';

function decodeBytes(...bytes: number[]): number[] {
  return Array.from(decodePcm(fromByteArray(Uint8Array.from(bytes))));
}

describe('decodePcm', () => {
  it('scales little-endian Int16 samples to [-1, 1)', () => {
    expect(decodeBytes(0x00, 0x80, 0x00, 0x00, 0x00, 0x40)).toEqual([
      -1, 0, 0.5,
    ]);
  });

  it('drops an incomplete last sample', () => {
    expect(decodeBytes(0x00, 0x40, 0x7f)).toEqual([0.5]);
  });
});
