import type {SleepEntry} from '../domain/sleep/sleepEntry';

export type LegalDocumentName = 'terms' | 'privacy' | 'licenses';

export type EntryEditorParams =
  | {entry: SleepEntry; isWakeTimeNeeded?: boolean}
  /** A new entry on the local day that starts at `dayStartMs`. */
  | {entry?: undefined; dayStartMs: number};

export type RootStackParamList = {
  About: undefined;
  EntryEditor: EntryEditorParams;
  FullScreen: undefined;
  Legal: {documentName: LegalDocumentName};
  LogTransfer: undefined;
  Paywall: undefined;
  Player: undefined;
  Settings: undefined;
  SleepLog: undefined;
  SoothePreset: undefined;
  Sounds: {isForSoothePreset: true} | undefined;
};
