import type {FileTransfer} from '../../src/services/files/FileTransfer';

export type FakeFileTransfer = FileTransfer & {
  /** The content of the next picked file. Null cancels the picker. */
  pickedText: string | null;
  sharedFiles: {fileName: string; csvText: string}[];
};

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    pickedText: null,
    sharedFiles: [],
    async pickFile() {
      const text = fileTransfer.pickedText;
      return text === null
        ? null
        : {
            byteCount: text.length,
            readText: async () => text,
          };
    },
    async shareCsv(fileName, csvText) {
      fileTransfer.sharedFiles.push({fileName, csvText});
    },
  };
  return fileTransfer;
}
