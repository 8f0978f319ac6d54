import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';

import type {FileTransfer, PickedFile} from './FileTransfer';

/** Hermes provides TextEncoder, which React Native's types omit. */
declare const TextEncoder: new () => {encode: (text: string) => Uint8Array};

const CSV_MIME_TYPE = 'text/csv';
const REPLACEMENT_CHARACTER = '\uFFFD';

/** React Native reads `file:` and `content:` URIs locally, without the INTERNET permission. */
async function readText(uri: string): Promise<string> {
  const response = await fetch(uri);
  // For invalid UTF-8, Android substitutes U+FFFD, but iOS resolves with no value.
  return (await response.text()) ?? REPLACEMENT_CHARACTER;
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // Providers report many MIME types for CSV, so a filter would disable valid files.
    const [{uri, size}] = await pick({
      mode: 'import',
      type: types.allFiles,
    });
    return {byteCount: size, readText: () => readText(uri)};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function shareCsv(fileName: string, csvText: string): Promise<void> {
  const base64 = fromByteArray(new TextEncoder().encode(csvText));
  await Share.open({
    // With the singular `url` and `filename`, Android appends an extension and iOS does not.
    urls: [`data:${CSV_MIME_TYPE};base64,${base64}`],
    filenames: [fileName],
    type: CSV_MIME_TYPE,
    // The library's Android FileProvider covers the internal cache, not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export function createPhoneFileTransfer(): FileTransfer {
  return {pickFile, shareCsv};
}
