import {normalizeName} from './text';

/** Patterns for normalized column names, in order of preference. */
const COLUMN_PATTERNS = {
  start: [
    /^(sleep )?(start|begin)( date)?( ?time)? (epoch|unix)$/,
    /^(sleep onset|(time )?fell asleep( at)?|(asleep|slept) at|went to sleep)$/,
    /^((sleep|nap|session|bedtime) )?(start|started|begin|from)( ?date( and)?)? ?(time|timestamp)$/,
    /^((sleep|nap|session|bedtime|time) )?(start|started|begin|began|from)( at| ts| sleep)?$/,
    /^(beginn|startzeit|von|début|debut|inicio|início|inizio)$/,
    /^(bed ?time|went to bed|sleep at|(asleep|slept|sleep) time|asleep)$/,
    /^(date( and)? ?time|time ?stamp|time|when|zeit|uhrzeit|heure|hora)$/,
    /^(sleep|bed|(put |time )?down)$/,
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
    /^(time )?(wake|woke|up)( ?up)?( at| ?time)?$/,
    /^awake at$/,
  ],
  /** The end, or the time spent awake. */
  awake: [/^awake( ?time)?$/],
  endDate: [/^(sleep )?(end|stop|finish|to|wake( ?up)?) ?(date|day)$/],
  duration: [
    /^((total|approximate) )?((sleep|nap) )?(duration|length|elapsed)( time)?$/,
    /^(dauer|durée|duración|durata|duração|duur)$/,
    /^(total )?(hours|minutes|mins|seconds)( slept| asleep)?$/,
    /^(total( sleep)?( time)?|time (asleep|slept))$/,
  ],
  timeZone: [/^(utc offset|time ?zone( offset)?|tz)$/],
  activity: [
    /^(activity( type| name)?|aktivität|activité|actividad)$/,
    /^((record|event|entry|log) (type|category)|category|event)$/,
    /^(type|kind|what|action|typ|tipo)$/,
  ],
  stage: [/^(sleep )?(stage|state|status|value)$/],
  child: [
    /^(baby|child|kid|infant|twin|profile)( s)?( first)?( ?name)?$/,
    /^(first )?name$/,
  ],
  childId: [/^(baby|child|kid|infant|profile) ?(id|key)$/],
};

/** A unit, format or zone after the name, as in `Duration (min)` and `Start (UTC)`. */
const NAME_SUFFIX =
  /( (in|utc|gmt|local|iso|iso8601|ms|millis|milliseconds|s|ss|secs?|seconds|m|mm|mins?|minutes|h|hh|hrs?|hours|yyyy|dd))+$/;

/** A numbered sleep, as in `Nap 2`, `Morning nap` and `Start time 2`. */
const NUMBERED_SLEEP =
  /^((nap|sleep) ?\d|(1st|2nd|first|second|morning|afternoon|am|pm) nap|(start|begin)( time)? ?\d)( start| begin| time)*$/;
const NAP_START = /^nap (start|begin)/;
const NIGHT_START = /^(bed ?time|(night|sleep) (start|begin))/;

type ColumnRole = keyof typeof COLUMN_PATTERNS;

/** The index of each column. An absent column has the index `NO_COLUMN`. */
export type Columns = Record<Exclude<ColumnRole, 'awake'>, number>;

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

  const duration = findIndex('duration');
  return {
    // Without a time column, the date column has the whole timestamp.
    start: findIndex('start', 'startDate'),
    startDate: findIndex('startDate'),
    end:
      duration === NO_COLUMN
        ? findIndex('end', 'awake', 'endDate')
        : findIndex('end', 'endDate'),
    endDate: findIndex('endDate'),
    duration,
    timeZone: findIndex('timeZone'),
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

/** Returns the name of a column which shows that a row holds several sleeps. */
export function findExtraSleepColumn(
  columnNames: readonly string[],
  {start}: Columns,
): string | undefined {
  const names = columnNames.map(name => name.trim());

  function findName(pattern: RegExp): string | undefined {
    return names.find(name => pattern.test(normalizeName(name)));
  }

  if (isRepeatedColumn(names, start)) {
    return names[start];
  }
  const napBesideNight = findName(NIGHT_START) && findName(NAP_START);
  return findName(NUMBERED_SLEEP) ?? napBesideNight;
}
