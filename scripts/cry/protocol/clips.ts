import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Papa from 'papaparse';
import {array, object, parse, picklist, string} from 'valibot';
import {WaveFile} from 'wavefile';

const ManifestSchema = array(
  object({
    file: string(),
    label: picklist(['cry', 'other']),
    category: string(),
    source: string(),
  }),
);

/** Matches a contributor, a singer, a Freesound author, a LibriSpeech speaker or a musician. */
const AUTHOR_PATTERNS = [
  /(contributor|singer)-\d+/,
  /freesound\.org\/people\/[^/]+/,
  /^LibriSpeech \S+ \d+/,
  /by .+$/,
];

export type Clip = {
  isCry: boolean;
  category: string;
  /** Who recorded it. Cross-validation keeps one author's clips in one fold. */
  author: string;
  samples: Float32Array;
};

function getAuthor(source: string): string {
  const match = AUTHOR_PATTERNS.map(pattern => pattern.exec(source)).find(
    Boolean,
  );
  return match?.[0] ?? source;
}

/** Returns the command's first argument. */
export function getDataDirectory(): string {
  const dataDirectory = process.argv[2];
  if (!dataDirectory) {
    throw new Error(
      'The first argument must be the directory of manifest.csv, got none',
    );
  }
  return dataDirectory;
}

/** Reads the 16 kHz mono recordings that `manifest.csv` in `dataDirectory` lists. */
export function readClips(dataDirectory: string): Clip[] {
  const manifest = readFileSync(join(dataDirectory, 'manifest.csv'), 'utf8');
  const {data} = Papa.parse(manifest, {header: true, skipEmptyLines: true});
  return parse(ManifestSchema, data).map(({file, label, category, source}) => ({
    isCry: label === 'cry',
    category,
    author: getAuthor(source),
    samples: new Float32Array(
      new WaveFile(readFileSync(join(dataDirectory, file))).getSamples(),
    ),
  }));
}
