import {validateEntry} from '../../../src/domain/sleep/validateEntry';
import {NOW_MS} from '../../support/clock';
import {createInterval} from '../../support/entries';

it.each([
  ['2027-01-08T20:00', '2027-01-08T20:00', 'endNotAfterStart'],
  ['2027-01-08T20:00', '2027-01-08T19:00', 'endNotAfterStart'],
  ['2027-01-07T20:00', '2027-01-08T20:01', 'tooLong'],
  ['2027-01-07T23:29', null, 'openTooLong'],
  ['2027-01-08T23:00', '2027-01-08T23:31', 'futureTime'],
  ['2027-01-08T23:31', null, 'futureTime'],
])('refuses %s to %s as %s', (start, end, expectedCode) => {
  expect(validateEntry(createInterval(start, end), [], NOW_MS)).toEqual({
    code: expectedCode,
  });
});

it('accepts exactly 24 h', () => {
  expect(
    validateEntry(
      createInterval('2027-01-07T20:00', '2027-01-08T20:00'),
      [],
      NOW_MS,
    ),
  ).toBeNull();
});

describe('beside an entry from 20:00 to 22:00', () => {
  const conflictingEntry = createInterval(
    '2027-01-08T20:00',
    '2027-01-08T22:00',
  );

  it.each([
    ['2027-01-08T21:00', '2027-01-08T23:00'],
    ['2027-01-08T19:00', '2027-01-08T21:00'],
    ['2027-01-08T20:30', '2027-01-08T21:30'],
    ['2027-01-08T19:00', '2027-01-08T23:00'],
    ['2027-01-08T10:00', null],
  ])('refuses %s to %s as an overlap', (start, end) => {
    expect(
      validateEntry(createInterval(start, end), [conflictingEntry], NOW_MS),
    ).toEqual({code: 'overlap', conflictingEntry});
  });

  it.each([
    ['2027-01-08T19:00', '2027-01-08T20:00'],
    ['2027-01-08T22:00', '2027-01-08T23:00'],
  ])('accepts %s to %s, which touches it', (start, end) => {
    expect(
      validateEntry(createInterval(start, end), [conflictingEntry], NOW_MS),
    ).toBeNull();
  });
});

describe('beside an open entry from 20:00', () => {
  const openEntry = createInterval('2027-01-08T20:00', null);

  it.each([
    ['2027-01-08T22:00', null, 'secondOpenEntry'],
    ['2027-01-08T22:00', '2027-01-08T23:00', 'overlap'],
  ])('refuses %s to %s as %s', (start, end, expectedCode) => {
    expect(
      validateEntry(createInterval(start, end), [openEntry], NOW_MS)?.code,
    ).toBe(expectedCode);
  });
});
