import {formatRFC3339} from 'date-fns/formatRFC3339';

import {MINUTE_MS} from '../../constants/time';
import {forEachInBatches, yieldToEventLoop} from './csv/batches';
import {getSortedRanges} from './csv/sortedRanges';
import type {SleepInterval, TimeRange} from './sleepEntry';

const HEADER = 'Start,End,Duration (min)';
const LINE_ENDING = '\r\n';

/** The parenthesized offset makes a spreadsheet keep the cell as text. It would rewrite a date, and drop its seconds. */
function formatTime(timeMs: number): string {
  return formatRFC3339(timeMs, {fractionDigits: 3})
    .replace('T', ' ')
    .replace('Z', '+00:00')
    .replace(/[+-]\d\d:\d\d$/, ' (UTC$&)');
}

/** No cell can contain a comma or a quote, so none is quoted. */
function formatRow({startMs, endMs}: TimeRange): string {
  const start = formatTime(startMs);
  if (endMs === Infinity) {
    return `${start},,`;
  }
  const minuteCount = Math.round((endMs - startMs) / MINUTE_MS);
  return `${start},${formatTime(endMs)},${minuteCount}`;
}

/** Returns the log as CSV in local time, sorted by start. */
export async function exportSleepCsv(
  entries: readonly SleepInterval[],
): Promise<string> {
  const lines = [HEADER];
  await forEachInBatches(
    await getSortedRanges(entries, yieldToEventLoop),
    range => lines.push(formatRow(range)),
    yieldToEventLoop,
  );
  return lines.join(LINE_ENDING) + LINE_ENDING;
}
