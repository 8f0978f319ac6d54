export type PickedFile = {
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  readText: () => Promise<string>;
};

export type FileTransfer = {
  /** Opens the system's file picker. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the system's share or save dialog. Resolves also when the user cancels. */
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
};
