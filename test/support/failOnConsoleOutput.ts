import {format} from 'node:util';

/** Deprecated React Native APIs that the stack navigator and the toast library still use. */
const LIBRARY_WARNINGS =
  /^(InteractionManager|SafeAreaView) has been deprecated/;

let messages: string[] = [];

function recordMessage(...values: unknown[]) {
  const message = format(...values);
  if (!LIBRARY_WARNINGS.test(message)) {
    messages.push(message);
  }
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  expect(unexpectedMessages).toEqual([]);
});
