import type {NegativeClass} from '../../../src/domain/cry/classifier';
import type {Features} from '../../../src/domain/cry/features';
import {SOUNDS} from '../../../src/domain/sound/sounds';
import {createRandom} from '../../sounds/dsp/random';
import {readLoops} from '../playback/loops';
import {changeSound, changeVolume} from '../playback/scenarios';
import type {Clip} from '../protocol/clips';
import {MASKERS} from '../protocol/maskers';
import {
  createTrialFrames,
  extractFrameFeatures,
  listConditions,
  normalizeClip,
  pickItem,
} from '../protocol/trials';
import {augmentClip} from './augmentClip';
import {
  synthesizeBeeps,
  synthesizeMelody,
  synthesizeSiren,
  synthesizeWails,
} from './syntheticClips';

const VOLUME_RUNS_PER_BUNDLED_LOOP = 4;
const SOUND_CHANGES_PER_LOOP = 8;

type Label = 'cry' | NegativeClass;

/** A candidate frame. `author` is null for a synthetic sound. */
export type Example = {label: Label; author: string | null; features: Features};

const TONAL_CATEGORIES = [
  'car_horn',
  'church_bells',
  'clock_alarm',
  'music',
  'siren',
  'vacuum_cleaner',
  'washing_machine',
  'wind',
];

const SYNTHETIC_SOUNDS = [
  {label: 'singing', synthesize: synthesizeMelody, roundCount: 20},
  {label: 'tonal', synthesize: synthesizeSiren, roundCount: 10},
  {label: 'tonal', synthesize: synthesizeBeeps, roundCount: 5},
  {label: 'cry', synthesize: synthesizeWails, roundCount: 5},
] as const;

function getLabel({isCry, category}: Clip): Label {
  if (isCry) {
    return 'cry';
  }
  if (category === 'singing') {
    return 'singing';
  }
  return TONAL_CATEGORIES.includes(category) ? 'tonal' : 'household';
}

function collectExamples(
  frames: Iterable<Float32Array>,
  label: Label,
  author: string | null,
): Example[] {
  return extractFrameFeatures(frames)
    .filter(features => features !== null)
    .map(features => ({label, author, features}));
}

/** Plays a new variation of each recording in each of its conditions. */
function createRecordedExamples(clips: Clip[]): Example[] {
  const random = createRandom('recorded examples');
  return clips.flatMap((clip, clipIndex) =>
    listConditions(clipIndex).flatMap(condition => {
      const {samples} = normalizeClip(augmentClip(clip, random));
      const frames = createTrialFrames(samples, condition, random);
      return collectExamples(frames, getLabel(clip), clip.author);
    }),
  );
}

/** The recordings have few singers and sirens. A round is one new sound in each of 13 conditions. */
function createSyntheticExamples(): Example[] {
  const random = createRandom('synthetic examples');
  return SYNTHETIC_SOUNDS.flatMap(({label, synthesize, roundCount}) =>
    Array.from({length: roundCount}, (_, index) => listConditions(index))
      .flat()
      .flatMap(condition => {
        const {samples} = normalizeClip(synthesize(random));
        const frames = createTrialFrames(samples, condition, random);
        return collectExamples(frames, label, null);
      }),
  );
}

/** Changes of sound and volume are the hardest playback, because the noise floor lags them. */
function createPlaybackExamples(): Example[] {
  const random = createRandom('playback examples');
  const bundledLoops = SOUNDS.flatMap(readLoops);
  const maskerLoops = MASKERS.flat().map(samples => ({
    name: 'masker',
    samples,
  }));
  const loops = [...bundledLoops, ...maskerLoops];
  const repeatScenario = (
    runCount: number,
    createFrames: () => Iterable<Float32Array>,
  ) =>
    Array.from({length: runCount}, () =>
      collectExamples(createFrames(), 'playback', null),
    ).flat();
  return [
    ...bundledLoops.flatMap(loop =>
      repeatScenario(VOLUME_RUNS_PER_BUNDLED_LOOP, () =>
        changeVolume(loop, random),
      ),
    ),
    ...maskerLoops.flatMap(loop =>
      repeatScenario(1, () => changeVolume(loop, random)),
    ),
    ...loops.flatMap(loop =>
      repeatScenario(SOUND_CHANGES_PER_LOOP, () =>
        changeSound(pickItem(loops, random), loop, random),
      ),
    ),
  ];
}

export function createExamples(clips: Clip[]): Example[] {
  return [
    ...createRecordedExamples(clips),
    ...createSyntheticExamples(),
    ...createPlaybackExamples(),
  ];
}
