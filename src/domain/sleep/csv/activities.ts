import {normalizeName} from './text';

const SLEEP_WORD =
  /\b(a?sleep(s|ing)?|slept|(cat)?nap(s|ped|ping|time)?|bed ?time|\w*schlaf(en)?|sommeil|sieste|sueño|siesta|sonno|sono|slaap|slapen|sömn|søvn)\b/;
const OTHER_ACTIVITY_WORD =
  /\b((breast)?feed(s|ings?)?|nursing|breast|bottles?|formula|milk|solids?|food|meals?|pump(s|ed|ings?)?|diapers?|napp(y|ies)|baths?|tummy|play(time)?|walks?|medicines?|milestones?)\b/;

type ActivityKind = 'sleep' | 'awake' | 'other' | 'unknown';

/** The first pattern that matches a normalized activity gives its kind. */
const ACTIVITY_PATTERNS: {pattern: RegExp; kind: ActivityKind}[] = [
  {
    pattern: /^(sleep|slept|nap) (after|before|during|in|with)\b/,
    kind: 'sleep',
  },
  {
    pattern: /\b(awake|wake|waking|wakeup|woke|in ?bed|out of bed)\b/,
    kind: 'awake',
  },
  {
    pattern:
      /\b(not? (a?sleep|nap)\w*|attempt(ed)?|failed|missed|refused|skipped|routine)\b/,
    kind: 'other',
  },
  {pattern: OTHER_ACTIVITY_WORD, kind: 'other'},
  {pattern: SLEEP_WORD, kind: 'sleep'},
  // A log of sleep alone uses these as its types.
  {
    pattern: /^(day|morning|afternoon|evening|nights?|overnight)( ?time)?$/,
    kind: 'sleep',
  },
];

const AWAKE_STAGE = /\b(awake|wake|in ?bed|out of bed)$/;
const FEEDING_COLUMN_WORD =
  /\b(amount|quantity|volume|ml|oz|side|left|right)\b/;
/** The name of an app, as in `Exported from Feed Baby`, is not the subject of a title. */
const TITLE_SOURCE = /\b(from|by) \w+/;

export function getActivityKind(text: string): ActivityKind {
  const name = normalizeName(text);
  return (
    ACTIVITY_PATTERNS.find(({pattern}) => pattern.test(name))?.kind ?? 'unknown'
  );
}

export function isAwakeStage(text: string): boolean {
  return AWAKE_STAGE.test(normalizeName(text));
}

export function hasSleepWord(text: string): boolean {
  return SLEEP_WORD.test(normalizeName(text));
}

export function isOtherActivityTitle(title: string): boolean {
  return OTHER_ACTIVITY_WORD.test(
    normalizeName(title).replace(TITLE_SOURCE, ''),
  );
}

export function isOtherActivityColumn(columnName: string): boolean {
  const name = normalizeName(columnName);
  return OTHER_ACTIVITY_WORD.test(name) || FEEDING_COLUMN_WORD.test(name);
}
