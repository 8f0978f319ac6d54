import {
  getFirstTimeAfter,
  replaceTimePart,
} from '../../../src/domain/sleep/editTime';
import {toInstant} from '../../support/entries';
import {setTimeZone, TIME_ZONES} from '../../support/timeZone';

describe.each([
  [
    'America/New_York',
    '2024-11-03T06:40:12.000Z',
    '2024-11-03T01:45',
    '2024-11-03T06:45:00.000Z',
  ],
  [
    'Europe/Berlin',
    '2024-10-27T01:40:12.000Z',
    '2024-10-27T02:45',
    '2024-10-27T01:45:00.000Z',
  ],
  [
    'Australia/Lord_Howe',
    '2024-04-06T15:10:12.000Z',
    '2024-04-07T01:45',
    '2024-04-06T15:15:00.000Z',
  ],
])(
  'in the second pass of the repeated hour in %s',
  (timeZone, currentAt, pickedTime, expectedAt) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each(['date', 'time'] as const)(
      'keeps the instant when the same %s is picked',
      part => {
        expect(replaceTimePart(currentAt, part, new Date(currentAt))).toBe(
          currentAt,
        );
      },
    );

    it('keeps a changed time in the second pass', () => {
      expect(replaceTimePart(currentAt, 'time', new Date(pickedTime))).toBe(
        expectedAt,
      );
    });
  },
);

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('keeps the local time when the date moves to another UTC offset', () => {
    expect(
      replaceTimePart(
        toInstant('2024-01-10T20:15'),
        'date',
        new Date('2024-07-10T09:00'),
      ),
    ).toBe(toInstant('2024-07-10T20:15'));
  });

  it.each([
    ['22:00', '2024-10-26T22:00'],
    ['06:00', '2024-10-27T06:00'],
  ])(
    'puts a wake time of %s after a start at 20:00',
    (pickedTime, expectedTime) => {
      expect(
        getFirstTimeAfter(
          toInstant('2024-10-26T20:00'),
          new Date(`2027-01-08T${pickedTime}`),
        ),
      ).toBe(toInstant(expectedTime));
    },
  );
});
