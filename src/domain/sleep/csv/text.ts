/** Returns lower-case words: both `startTime` and `[Start] time` become `start time`. */
export function normalizeName(name: string): string {
  return name
    .replace(/([a-z]{2})([A-Z][a-z]|ID\b|UTC\b)/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9à-ÿ]+/g, ' ')
    .trim();
}

/** Caches by cell text, because names, dates and durations repeat throughout a file. */
export function memoizeByText<Value>(
  getValue: (text: string) => Value,
): (text: string) => Value {
  const values = new Map<string, Value>();
  return text => {
    let value = values.get(text);
    if (value === undefined) {
      value = getValue(text);
      values.set(text, value);
    }
    return value;
  };
}
