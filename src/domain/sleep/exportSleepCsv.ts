import {format} from 'date-fns/format';

import {MINUTE_MS} from '../../constants/time';
import {forEachInBatches, yieldToEventLoop} from './csv/batches';
import {getSortedRanges} from './csv/sortedRanges';
import type {SleepInterval, TimeRange} from './sleepEntry';

const HEADER = 'Start,End,Duration (min)';
const LINE_ENDING = '\r\n';
/** The parenthesized offset makes a spreadsheet keep the cell as text. It would rewrite a date, and drop its seconds. */
const TIME_PATTERN = "yyyy-MM-dd HH:mm:ss.SSS '(UTC'xxx')'";

/** No cell can contain a comma or a quote, so none is quoted. */
function formatRow({startMs, endMs}: TimeRange): string {
  const start = format(startMs, TIME_PATTERN);
  if (endMs === Infinity) {
    return `${start},,`;
  }
  const minuteCount = Math.round((endMs - startMs) / MINUTE_MS);
  return `${start},${format(endMs, TIME_PATTERN)},${minuteCount}`;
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
