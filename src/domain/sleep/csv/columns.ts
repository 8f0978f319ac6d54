import {normalizeName} from './text';

/** Patterns for normalized column names, in order of preference. */
const COLUMN_PATTERNS = {
  start: [
    /^(sleep )?(start|begin)( date)?( ?time)? (epoch|unix)$/,
    /^(sleep onset|fell asleep( at)?)$/,
    /^((sleep|nap|session|bedtime) )?(start|started|begin|from)( ?date( and)?)? ?(time|timestamp)$/,
    /^((sleep|nap|session|bedtime|time) )?(start|started|begin|began|from)( at| ts| sleep)?$/,
    /^(beginn|startzeit|von|début|debut|inicio|início|inizio)$/,
    /^(bed ?time|went to (bed|sleep)|(asleep|slept|sleep) (at|time)|asleep)$/,
    /^(date( and)? ?time|time ?stamp|time|when|zeit|uhrzeit|heure|hora)$/,
  ],
  startDate: [
    /^(sleep )?(start|begin|from) ?(date|day)$/,
    /^((sleep )?date|datum|fecha)$/,
    /^day$/,
  ],
  end: [
    /^(sleep )?(end|stop)( date)?( ?time)? (epoch|unix)$/,
    /^wake onset$/,
    /^((sleep|nap|session|bedtime) )?(end|ended|stop|finish|to)( ?date( and)?)? ?(time|timestamp)$/,
    /^((sleep|nap|session|bedtime|time) )?(end|ended|stop|stopped|finish|finished|to|until)( at| ts| sleep)?$/,
    /^(ende|endzeit|bis|fin|fim|fine|einde?)$/,
    /^(wake|woke|awake)( ?up)?( at| ?time)?$/,
  ],
  endDate: [/^(sleep )?(end|stop|finish|to|wake( ?up)?) ?(date|day)$/],
  duration: [
    /^((total|approximate) )?((sleep|nap) )?(duration|length|elapsed)( time)?$/,
    /^(dauer|durée|duración|durata|duração|duur)$/,
    /^(total )?(hours|minutes|mins|seconds)( slept| asleep)?$/,
    /^(total( sleep)?( time)?|time (asleep|slept))$/,
  ],
  offset: [/^(utc offset|time ?zone( offset)?|tz)$/],
  activity: [
    /^(activity( type| name)?|aktivität|activité|actividad)$/,
    /^((record|event|entry|log) (type|category)|category|event)$/,
    /^(type|kind|typ|tipo)$/,
  ],
  stage: [/^(sleep )?(stage|state|status|value)$/],
  child: [
    /^(baby|child|kid|infant|profile)( s)?( first)?( ?name)?$/,
    /^(first )?name$/,
  ],
  childId: [/^(baby|child|kid|infant|profile) ?id$/],
};

/** A unit, format or zone after the name, as in `Duration (min)` and `Start (UTC)`. */
const NAME_SUFFIX =
  /( (in|utc|gmt|local|iso|iso8601|ms|millis|milliseconds|s|ss|secs?|seconds|m|mm|mins?|minutes|h|hh|hrs?|hours|yyyy|dd))+$/;

export type ColumnRole = keyof typeof COLUMN_PATTERNS;

/** The index of each column. An absent column has the index `NO_COLUMN`. */
export type Columns = Record<ColumnRole, number>;

export const NO_COLUMN = -1;

export function findColumns(columnNames: readonly string[]): Columns {
  // A capital letter may start a word (`sleepStart`) or mean nothing (`stArt`).
  const spellings = columnNames.map(name =>
    [name, name.toLowerCase()].map(spelling =>
      normalizeName(spelling).replace(NAME_SUFFIX, ''),
    ),
  );

  function findIndex(...roles: ColumnRole[]): number {
    for (const pattern of roles.flatMap(role => COLUMN_PATTERNS[role])) {
      const index = spellings.findIndex(names =>
        names.some(name => pattern.test(name)),
      );
      if (index !== NO_COLUMN) {
        return index;
      }
    }
    return NO_COLUMN;
  }

  return {
    // Without a time column, the date column has the whole timestamp.
    start: findIndex('start', 'startDate'),
    startDate: findIndex('startDate'),
    end: findIndex('end', 'endDate'),
    endDate: findIndex('endDate'),
    duration: findIndex('duration'),
    offset: findIndex('offset'),
    activity: findIndex('activity'),
    stage: findIndex('stage'),
    child: findIndex('child'),
    childId: findIndex('childId'),
  };
}

export function hasIntervalColumns({start, end, duration}: Columns): boolean {
  return start !== NO_COLUMN && (end !== NO_COLUMN || duration !== NO_COLUMN);
}

export function isRepeatedColumn(
  columnNames: readonly string[],
  columnIndex: number,
): boolean {
  const names = columnNames.map(normalizeName);
  return names.filter(name => name === names[columnIndex]).length > 1;
}
