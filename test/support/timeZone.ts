declare function setProcessTimeZone(timeZone: string): void;

export const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Australia/Lord_Howe',
];

/** Sets the local time zone until the current test ends. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

afterEach(() => setProcessTimeZone('UTC'));
