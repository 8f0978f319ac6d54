import {useState} from 'react';
import {
  getFirstTimeAfter,
  getProposedStart,
  replaceTimePart,
  type TimePart,
} from '../domain/sleep/editTime';
import type {SleepInterval} from '../domain/sleep/sleepEntry';
import type {EntryEditorParams} from '../types/navigation';

/** `endAt` is null until a wake time is chosen, and is kept while `isStillAsleep` is on. */
type Draft = SleepInterval & {isStillAsleep: boolean};

function createDraft(params: EntryEditorParams): Draft {
  if (!params.entry) {
    return {
      startAt: getProposedStart(params.dayStartMs, Date.now()),
      endAt: null,
      isStillAsleep: false,
    };
  }
  const {startAt, endAt} = params.entry;
  return {
    startAt,
    endAt,
    isStillAsleep: endAt === null && !params.isWakeTimeNeeded,
  };
}

export function useEntryDraft(params: EntryEditorParams) {
  const [initialDraft] = useState(() => createDraft(params));
  const [draft, setDraft] = useState(initialDraft);
  const {startAt, endAt, isStillAsleep} = draft;
  const interval: SleepInterval = {
    startAt,
    endAt: isStillAsleep ? null : endAt,
  };

  return {
    draft,
    interval,
    isEdited:
      interval.startAt !== initialDraft.startAt ||
      interval.endAt !== initialDraft.endAt,
    pickStart: (part: TimePart, date: Date) =>
      setDraft({...draft, startAt: replaceTimePart(startAt, part, date)}),
    pickEnd: (part: TimePart, date: Date) =>
      setDraft({
        ...draft,
        endAt:
          endAt === null
            ? getFirstTimeAfter(startAt, date)
            : replaceTimePart(endAt, part, date),
      }),
    toggleStillAsleep: () =>
      setDraft({...draft, isStillAsleep: !isStillAsleep}),
  };
}
