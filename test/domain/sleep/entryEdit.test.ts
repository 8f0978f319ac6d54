import {
  resolveEntryEdit,
  type EntryEdit,
} from '../../../src/domain/sleep/entryEdit';
import type {SleepEntry} from '../../../src/domain/sleep/sleepEntry';
import {NOW_MS} from '../../support/clock';
import {
  createEntry,
  createInterval,
  createPartitions,
} from '../../support/entries';

const tappedEntry = createEntry(
  '2027-01-08T20:00:10.123',
  '2027-01-08T21:00:40.456',
);

function getSavedEntry(entries: SleepEntry[], edit: EntryEdit) {
  const result = resolveEntryEdit(createPartitions(entries), edit, {
    newId: 'new',
    nowMs: NOW_MS,
  });
  return result.status === 'changed' ? result.change.after : null;
}

it('keeps the exact instant of a field that was not changed', () => {
  const interval = {
    startAt: tappedEntry.startAt,
    endAt: '2027-01-08T22:00:00.000Z',
  };

  expect(
    getSavedEntry([tappedEntry], {original: tappedEntry, interval})?.startAt,
  ).toBe('2027-01-08T20:00:10.123Z');
});

it('keeps the id and the origin of an edited entry', () => {
  const original: SleepEntry = {
    ...tappedEntry,
    id: 'first',
    createdVia: 'watch',
  };
  const interval = createInterval('2027-01-08T10:00', '2027-01-08T11:00');

  expect(getSavedEntry([original], {original, interval})).toMatchObject({
    id: 'first',
    createdVia: 'watch',
  });
});

it('moves a start in the minute of a neighbor’s end to that end', () => {
  const interval = createInterval('2027-01-08T21:00', '2027-01-08T22:00');

  expect(getSavedEntry([tappedEntry], {interval})?.startAt).toBe(
    '2027-01-08T21:00:40.456Z',
  );
});

it('moves an end in the minute of a neighbor’s start to that start', () => {
  const interval = createInterval('2027-01-08T19:00', '2027-01-08T20:00');

  expect(getSavedEntry([tappedEntry], {interval})?.endAt).toBe(
    '2027-01-08T20:00:10.123Z',
  );
});

it('keeps an Awake that arrived while the editor was open', () => {
  const edit = {
    original: {...tappedEntry, endAt: null},
    interval: createInterval('2027-01-08T19:30', null),
  };

  expect(getSavedEntry([tappedEntry], edit)).toMatchObject({
    startAt: '2027-01-08T19:30:00.000Z',
    endAt: '2027-01-08T21:00:40.456Z',
  });
});
