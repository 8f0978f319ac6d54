/** Writes the Licenses screen's text for the packages in the bundles that `npm run check:native` built. */
import {readdirSync, writeFileSync} from 'node:fs';
import type {ArticleSection} from '../../src/types/article';
import {listBundledPaths, PLATFORMS} from '../native/bundleFiles';
import {readText} from '../native/files';

const OUTPUT_PATH = 'src/assets/licenses.json';
const COPYRIGHT_PATTERN = /^\s*Copyright (\(c\)|©|\d).*$/gim;

/** Gradle and CocoaPods fetch these, so no bundle lists them. */
const NATIVE_LIBRARIES: Record<string, string[]> = {
  'Apache-2.0': [
    'AndroidX, ExoPlayer, Folly, Guava, Kotlin, KotlinAudio and OkHttp',
  ],
  'BSD-3-Clause': ['double-conversion and glog'],
  MIT: ['fmt, Fresco, Hermes, SwiftAudioEx and Yoga'],
};

/** Repeats the credit in docs/cry-detection.md. */
const CRY_DATA_SECTION: ArticleSection = {
  heading: 'Cry detection',
  paragraphs: [
    'Cry detection was fitted on these recordings. None of them is in the app.',
    'The Donate-a-cry corpus, by the contributors to that campaign, under the Open Database License 1.0.',
    'Clips by Freesound authors from ESC-50, compiled by Karol J. Piczak, under CC0 and CC BY.',
    'LibriSpeech, by Vassil Panayotov and LibriVox volunteers, under CC BY 4.0.',
    'Turkish makam a cappella sections, by the singers, Georgi Dzhambazov and the Music Technology Group, under CC BY 4.0.',
    'Music by Kevin MacLeod, Mihai Sorohan and Stefan Balke, under CC BY.',
  ],
};

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+|-{3,}/g, ' ').trim())
    .filter(Boolean);
}

function readPackage(directory: string) {
  const {name, license} = JSON.parse(readText(`${directory}/package.json`)) as {
    name: string;
    license: string;
  };
  const fileName = readdirSync(directory).find(entry =>
    /^licen[sc]e/i.test(entry),
  );
  const text = fileName ? readText(`${directory}/${fileName}`) : '';
  const copyrights = text.match(COPYRIGHT_PATTERN) ?? [];
  return {
    license,
    credit: [name, ...copyrights.map(line => line.trim())].join('\n'),
    terms: text.replace(COPYRIGHT_PATTERN, ''),
  };
}

const directories = PLATFORMS.flatMap(listBundledPaths).flatMap(
  path => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
);
const packages = [...new Set(directories)].sort().map(readPackage);

function createSection(license: string): ArticleSection {
  const licensedPackages = packages.filter(item => item.license === license);
  return {
    heading: `${license} license`,
    paragraphs: [
      ...new Set(licensedPackages.map(({credit}) => credit)),
      ...(NATIVE_LIBRARIES[license] ?? []),
      ...splitParagraphs(licensedPackages.find(({terms}) => terms)!.terms),
    ],
  };
}

const sections: ArticleSection[] = [
  {
    heading: 'Figtree',
    paragraphs: splitParagraphs(readText('src/assets/fonts/OFL.txt')),
  },
  CRY_DATA_SECTION,
  ...[...new Set(packages.map(({license}) => license))].map(createSection),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sections, null, 2)}\n`);
