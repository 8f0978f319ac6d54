import {normalizeName} from './text';

const SLEEP_WORD =
  /\b(a?sleep(s|ing)?|slept|nap(s|ping|time)?|bed ?time|\w*schlaf(en)?|sommeil|sieste|sueño|siesta|sonno|sono|slaap|slapen|sömn|søvn)\b/;
/** A log of sleep alone uses these as its types. */
const SLEEP_PERIOD = /^(day|night|overnight)( ?time)?$/;
const AWAKE_WORD = /\b(awake|wake|waking|wakeup|woke|in ?bed|out of bed)\b/;
const NEGATION_WORD = /\b(no|not|attempt(ed)?|failed|missed|refused|skipped)\b/;
const OTHER_ACTIVITY_WORD =
  /\b((breast)?feed(s|ings?)?|nursing|breast|bottles?|formula|milk|solids?|food|meals?|pump(s|ed|ings?)?|diapers?|napp(y|ies)|bath|tummy|play(time)?|medicines?|routine|milestones?)\b/;
const FEEDING_COLUMN_WORD =
  /\b(amount|quantity|volume|ml|oz|side|left|right)\b/;

export type ActivityKind = 'sleep' | 'awake' | 'other' | 'unknown';

export function getActivityKind(text: string): ActivityKind {
  const name = normalizeName(text);
  if (AWAKE_WORD.test(name)) {
    return 'awake';
  }
  if (OTHER_ACTIVITY_WORD.test(name)) {
    return 'other';
  }
  const isSleep = SLEEP_WORD.test(name) || SLEEP_PERIOD.test(name);
  return isSleep && !NEGATION_WORD.test(name) ? 'sleep' : 'unknown';
}

/** Whether a column name or the title marks a table as a sleep log. */
export function hasSleepHeading(
  columnNames: readonly string[],
  title: string,
): boolean {
  return (
    getActivityKind(title) === 'sleep' ||
    columnNames.some(name => SLEEP_WORD.test(normalizeName(name)))
  );
}

/** Returns the title or column name that marks a table as the log of another activity. */
export function findOtherActivityHeading(
  columnNames: readonly string[],
  title: string,
): string | undefined {
  const titleName = normalizeName(title);
  if (OTHER_ACTIVITY_WORD.test(titleName) && !SLEEP_WORD.test(titleName)) {
    return title;
  }
  return columnNames
    .find(columnName => {
      const name = normalizeName(columnName);
      return OTHER_ACTIVITY_WORD.test(name) || FEEDING_COLUMN_WORD.test(name);
    })
    ?.trim();
}
