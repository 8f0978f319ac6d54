/** Returns the first capture group of each match of the global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function compareValues(
  label: string,
  actual: unknown,
  expected: unknown,
): string[] {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  return actualJson === expectedJson
    ? []
    : [`${label} must be ${expectedJson}, got ${actualJson}`];
}

/** Reports each missing, unexpected or duplicate item. Order is ignored. */
export function compareLists(
  label: string,
  actual: string[],
  expected: string[],
): string[] {
  return [
    ...expected
      .filter(item => !actual.includes(item))
      .map(item => `${label}: missing ${item}`),
    ...actual
      .filter(item => !expected.includes(item))
      .map(item => `${label}: unexpected ${item}`),
    ...actual
      .filter((item, index) => actual.indexOf(item) !== index)
      .map(item => `${label}: duplicate ${item}`),
  ];
}
