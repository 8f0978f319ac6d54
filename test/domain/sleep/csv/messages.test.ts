import {
  formatImportError,
  formatSkipReason,
} from '../../../../src/utils/formatImportResult';

it('lists at most three children', () => {
  const childNames = ['Ada', 'Ben', 'Cy', 'Di'];

  expect(formatImportError({code: 'multipleChildren', childNames})).toContain(
    '(Ada, Ben, Cy, …)',
  );
});

it.each([
  ['end', 'The end “soon” can’t be read. Write it like “2025-05-13 19:30”.'],
  [
    'duration',
    'The duration “soon” can’t be read. Write it like “1 h 30 min”.',
  ],
] as const)('gives an example for an unreadable %s', (field, expected) => {
  expect(
    formatSkipReason({code: 'unreadableValue', field, value: 'soon'}, String),
  ).toBe(expected);
});
