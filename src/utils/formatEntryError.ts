import type {EntryError} from '../domain/sleep/validateEntry';

export function formatEntryError(
  error: EntryError,
  formatTime: (instant: string) => string,
): string {
  switch (error.code) {
    case 'futureTime':
      return 'A sleep can’t start or end in the future.';
    case 'endNotAfterStart':
      return 'The wake time must be later than the start.';
    case 'tooLong':
      return 'A sleep can’t be longer than 24 hours.';
    case 'openTooLong':
      return 'This sleep began more than 24 hours ago and needs a wake time.';
    case 'secondOpenEntry':
      return `The sleep from ${formatTime(error.conflictingEntry.startAt)} is still in progress. End it first.`;
    case 'overlap': {
      const {startAt, endAt} = error.conflictingEntry;
      return `This overlaps the sleep from ${formatTime(startAt)} to ${endAt === null ? 'now' : formatTime(endAt)}.`;
    }
  }
}
