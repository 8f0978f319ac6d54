import {SAMPLE_RATE_HZ, toSampleCount} from './dsp/signal';

/** Also the duration in every header, because each time scale is the sample rate. */
const TOTAL_SAMPLE_COUNT = toSampleCount(16 * 60 * 60);
const ATOM_HEADER_BYTES = 8;
const TRACK_ID = 1;
const FIXED_16_16_ONE = 0x1_0000;
const FIXED_8_8_ONE = 0x100;
const IDENTITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];

function encodeUint16(...values: number[]): Buffer {
  const bytes = Buffer.alloc(2 * values.length);
  values.forEach((value, index) => bytes.writeUInt16BE(value, 2 * index));
  return bytes;
}

function encodeUint32(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

function createAtom(type: string, ...fields: Buffer[]): Buffer {
  const body = Buffer.concat(fields);
  const size = encodeUint32(ATOM_HEADER_BYTES + body.length);
  return Buffer.concat([size, Buffer.from(type), body]);
}

/** Creates an atom that starts with version 0 and no flags. */
function createFullAtom(type: string, ...fields: Buffer[]): Buffer {
  return createAtom(type, encodeUint32(0), ...fields);
}

function createTableAtom(type: string, entries: Buffer[]): Buffer {
  return createFullAtom(type, encodeUint32(entries.length), ...entries);
}

function createHandlerAtom(type: string, subtype: string): Buffer {
  return createFullAtom(
    'hdlr',
    Buffer.from(type + subtype),
    Buffer.alloc(13), // Manufacturer, flags, flags mask, empty name
  );
}

/** Describes one loop as a chunk and lists that chunk's offset once per repetition. */
function createSampleTableAtom(loopLength: number, dataOffset: number): Buffer {
  const soundDescription = createAtom(
    'sowt', // 16-bit little-endian PCM
    Buffer.alloc(6), // Reserved
    encodeUint16(1), // Data reference index
    Buffer.alloc(8), // Version, revision, vendor
    encodeUint16(1, 16, 0, 0), // Channels, bits, compression ID, packet size
    encodeUint32(SAMPLE_RATE_HZ * FIXED_16_16_ONE),
  );
  const chunkOffsets = Array.from(
    {length: TOTAL_SAMPLE_COUNT / loopLength},
    () => encodeUint32(dataOffset),
  );
  return createAtom(
    'stbl',
    createTableAtom('stsd', [soundDescription]),
    // Sample count, duration of each sample
    createTableAtom('stts', [encodeUint32(TOTAL_SAMPLE_COUNT, 1)]),
    // First chunk, samples per chunk, sample description ID
    createTableAtom('stsc', [encodeUint32(1, loopLength, 1)]),
    createFullAtom(
      'stsz',
      encodeUint32(Int16Array.BYTES_PER_ELEMENT, TOTAL_SAMPLE_COUNT),
    ),
    createTableAtom('stco', chunkOffsets),
  );
}

function createMediaAtom(sampleTable: Buffer): Buffer {
  const selfReference = createAtom('alis', encodeUint32(1));
  return createAtom(
    'mdia',
    createFullAtom(
      'mdhd',
      Buffer.alloc(8), // Creation and modification times
      encodeUint32(SAMPLE_RATE_HZ, TOTAL_SAMPLE_COUNT),
      encodeUint16(0x7fff, 0), // Unspecified language, quality
    ),
    createHandlerAtom('mhlr', 'soun'),
    createAtom(
      'minf',
      createFullAtom('smhd', Buffer.alloc(4)), // Balance, reserved
      createHandlerAtom('dhlr', 'alis'),
      createAtom('dinf', createTableAtom('dref', [selfReference])),
      sampleTable,
    ),
  );
}

function createMovieAtom(media: Buffer): Buffer {
  const movieHeader = createFullAtom(
    'mvhd',
    Buffer.alloc(8), // Creation and modification times
    encodeUint32(SAMPLE_RATE_HZ, TOTAL_SAMPLE_COUNT),
    encodeUint32(FIXED_16_16_ONE), // Rate
    encodeUint16(FIXED_8_8_ONE), // Volume
    Buffer.alloc(10), // Reserved
    encodeUint32(...IDENTITY_MATRIX),
    Buffer.alloc(24), // Preview, poster, selection and current times
    encodeUint32(TRACK_ID + 1), // Next track ID
  );
  const trackHeader = createAtom(
    'tkhd',
    encodeUint32(0b11), // Flags: enabled, used in the movie
    Buffer.alloc(8), // Creation and modification times
    encodeUint32(TRACK_ID, 0, TOTAL_SAMPLE_COUNT),
    Buffer.alloc(12), // Reserved, layer, alternate group
    encodeUint16(FIXED_8_8_ONE, 0), // Volume, reserved
    encodeUint32(...IDENTITY_MATRIX),
    Buffer.alloc(8), // Width, height
  );
  return createAtom(
    'moov',
    movieHeader,
    createAtom('trak', trackHeader, media),
  );
}

/** Encodes a 16 h QuickTime file that stores `pcm` once. Remuxing it would expand it to 3.7 GB. */
export function encodeMov(pcm: Int16Array): Buffer {
  if (TOTAL_SAMPLE_COUNT % pcm.length !== 0) {
    throw new RangeError(
      `pcm.length must divide ${TOTAL_SAMPLE_COUNT}, got ${pcm.length}`,
    );
  }
  const brand = Buffer.from('qt  ');
  const fileType = createAtom('ftyp', brand, encodeUint32(0x200), brand);
  const data = Buffer.alloc(pcm.byteLength);
  pcm.forEach((sample, index) => data.writeInt16LE(sample, 2 * index));
  const dataOffset = fileType.length + ATOM_HEADER_BYTES;
  const sampleTable = createSampleTableAtom(pcm.length, dataOffset);
  return Buffer.concat([
    fileType,
    createAtom('mdat', data),
    createMovieAtom(createMediaAtom(sampleTable)),
  ]);
}
