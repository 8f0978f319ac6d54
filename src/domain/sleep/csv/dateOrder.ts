import {forEachInBatches, type OnBatchEnd} from './batches';
import {normalizeDate} from './dates';
import {
  createFailure,
  type DateOrder,
  type DateOrderRequest,
  type ImportFailure,
} from './importResult';

const MAX_MONTH = 12;
const MAX_DAY = 31;
const YEAR_LAST_DATE = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;

/** Returns null for a date that has the same meaning, or none, in both orders. */
function classifyDate(dateText: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_DATE.exec(normalizeDate(dateText));
  if (!match) {
    return null;
  }
  const first = Number(match[1]);
  const second = Number(match[2]);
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
): Promise<DateOrder | DateOrderRequest | ImportFailure> {
  const samples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  await forEachInBatches(
    dateTexts,
    dateText => {
      const kind = classifyDate(dateText);
      if (kind) {
        samples[kind] ??= dateText;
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
    return 'dayFirst';
  }
  // Without an ambiguous date, both orders give the same result.
  if (monthFirst || !ambiguous) {
    return 'monthFirst';
  }
  return chosenOrder ?? {status: 'needsDateOrder', sampleDate: ambiguous};
}
