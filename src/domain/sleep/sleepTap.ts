import {toIsoString} from '../../utils/toIsoString';
import type {EntryChange} from './partitions';
import type {EntryOrigin, SleepEntry} from './sleepEntry';
import type {RejectedTap} from './sleepLog';
import {validateEntry} from './validateEntry';

const REPEATED_TAP_MS = 500;

/** A press of Asleep or Awake, in the app or on a surface. A new entry takes its `id`. */
export type SleepTap = {
  id: string;
  type: RejectedTap['type'];
  issuedAtMs: number;
  origin: EntryOrigin;
};

export type TapResult =
  | {status: 'changed'; change: EntryChange}
  | {status: 'ignored'}
  | {status: 'rejected'; rejectedTap: RejectedTap};

/** The button changes its meaning when pressed, so a double tap would otherwise reverse itself. */
function isRepeatedTap(tap: SleepTap, {startAt, endAt}: SleepEntry): boolean {
  const elapsedMs = tap.issuedAtMs - Date.parse(endAt ?? startAt);
  return elapsedMs >= 0 && elapsedMs < REPEATED_TAP_MS;
}

/** Decides what `tap` does, as of the time it was issued. `latestEntry` is the open entry or the one that ended last. */
export function resolveSleepTap(
  tap: SleepTap,
  latestEntry: SleepEntry | undefined,
): TapResult {
  const tappedAt = toIsoString(tap.issuedAtMs);
  const isAsleepTap = tap.type === 'logAsleep';
  const newEntry = {
    id: tap.id,
    startAt: tappedAt,
    endAt: null,
    createdVia: tap.origin,
    updatedAt: tappedAt,
  };
  const addition: TapResult = {
    status: 'changed',
    change: {before: null, after: newEntry},
  };

  if (!latestEntry) {
    return isAsleepTap ? addition : {status: 'ignored'};
  }
  if (isRepeatedTap(tap, latestEntry)) {
    return {status: 'ignored'};
  }

  const rejection: TapResult = {
    status: 'rejected',
    rejectedTap: {type: tap.type, tappedAt, entry: latestEntry},
  };
  if (isAsleepTap) {
    return validateEntry(newEntry, [latestEntry], tap.issuedAtMs)
      ? rejection
      : addition;
  }
  if (latestEntry.endAt !== null) {
    return {status: 'ignored'};
  }
  const closedEntry = {...latestEntry, endAt: tappedAt, updatedAt: tappedAt};
  return validateEntry(closedEntry, [], tap.issuedAtMs)
    ? rejection
    : {status: 'changed', change: {before: latestEntry, after: closedEntry}};
}
