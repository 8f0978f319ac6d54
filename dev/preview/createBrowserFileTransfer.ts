import type {FileTransfer} from '../../src/services/files/FileTransfer';

export function createBrowserFileTransfer(): FileTransfer {
  return {
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
        });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files![0]!;
          resolve({
            byteCount: file.size,
            readText: () => file.text(),
          });
        };
        input.click();
      }),
    async shareCsv(fileName, csvText) {
      const href = URL.createObjectURL(new Blob([csvText]));
      Object.assign(document.createElement('a'), {
        href,
        download: fileName,
      }).click();
    },
  };
}
