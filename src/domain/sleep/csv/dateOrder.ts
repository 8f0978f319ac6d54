import {forEachInBatches, type OnBatchEnd} from './batches';
import {normalizeDate, type FieldOrder} from './dates';
import {
  createFailure,
  type DateOrder,
  type DateOrderRequest,
  type ImportFailure,
} from './importResult';

const MAX_MONTH = 12;
const MAX_DAY = 31;
const MAX_LOG_YEAR_COUNT = 10;
const NUMERIC_DATE = /^(\d\d?) (\d\d?) (\d\d?|\d{4})$/;

/** Returns null for leading fields that have the same meaning, or none, in both orders. */
function classifyFields(
  first: number,
  second: number,
): DateOrder | 'ambiguous' | null {
  const canBeDayFirst = first <= MAX_DAY && second <= MAX_MONTH;
  const canBeMonthFirst = first <= MAX_MONTH && second <= MAX_DAY;
  if (canBeDayFirst !== canBeMonthFirst) {
    return canBeDayFirst ? 'dayFirst' : 'monthFirst';
  }
  return canBeDayFirst && first !== second ? 'ambiguous' : null;
}

/** Determines one order for the file. `chosenOrder` applies only if no day exceeds 12. */
export async function findDateOrder(
  dateTexts: readonly string[],
  chosenOrder: DateOrder | undefined,
  onBatchEnd: OnBatchEnd,
): Promise<FieldOrder | DateOrderRequest | ImportFailure> {
  const samples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  const firstFields = new Set<number>();
  const shortLastFields = new Set<number>();
  await forEachInBatches(
    dateTexts,
    dateText => {
      const match = NUMERIC_DATE.exec(normalizeDate(dateText));
      if (!match) {
        return;
      }
      const [, first = 0, second = 0, last = 0] = match.map(Number);
      const kind = classifyFields(first, second);
      if (kind) {
        samples[kind] ??= dateText;
      }
      firstFields.add(first);
      if (last <= MAX_DAY) {
        shortLastFields.add(last);
      }
    },
    onBatchEnd,
  );

  const {dayFirst, monthFirst, ambiguous} = samples;
  if (dayFirst && monthFirst) {
    return createFailure({
      code: 'mixedDateOrder',
      dayFirstDate: dayFirst,
      monthFirstDate: monthFirst,
    });
  }
  if (dayFirst) {
    // 25/05/13 may also be 13 May 2025. Within a log, the day varies more than the year.
    const isYearFirst =
      firstFields.size <= MAX_LOG_YEAR_COUNT &&
      firstFields.size < shortLastFields.size;
    return isYearFirst ? 'yearFirst' : 'dayFirst';
  }
  // Without an ambiguous date, both orders give the same result.
  if (monthFirst || !ambiguous) {
    return 'monthFirst';
  }
  return chosenOrder ?? {status: 'needsDateOrder', sampleDate: ambiguous};
}
