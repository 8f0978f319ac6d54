import {createPhoneFileTransfer} from '../../../src/services/files/createPhoneFileTransfer';

const mockPick = jest.fn<Promise<unknown>, []>();
const mockOpen = jest.fn<Promise<unknown>, [unknown]>();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: () => mockPick(),
  types: {allFiles: '*/*'},
}));
jest.mock('react-native-share', () => ({
  open: (options: unknown) => mockOpen(options),
}));

const DOCUMENT = {uri: 'content://documents/7', name: 'sleep.csv', size: 9};
const {pickFile, shareCsv} = createPhoneFileTransfer();

function mockFetch(text: string | null) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({text: () => Promise.resolve(text)} as Response);
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockPick.mockResolvedValue([DOCUMENT]);
  mockOpen.mockResolvedValue({success: true});
});

describe('pickFile', () => {
  it('returns the size without reading the file', async () => {
    const fetchMock = mockFetch('start,end');

    expect(await pickFile()).toMatchObject({byteCount: 9});
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('reads the text at the picked URI', async () => {
    const fetchMock = mockFetch('start,end');
    const file = await pickFile();

    expect(await file?.readText()).toBe('start,end');
    expect(fetchMock).toHaveBeenCalledWith('content://documents/7');
  });

  it('reads a file that iOS cannot decode as the replacement character', async () => {
    mockFetch(null);
    const file = await pickFile();

    expect(await file?.readText()).toBe('\uFFFD');
  });

  it('resolves with null when the user cancels', async () => {
    mockPick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickFile()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    mockPick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

describe('shareCsv', () => {
  it('shares the text as a named UTF-8 file, with cancellation allowed', async () => {
    await shareCsv('sleep.csv', 'Zoë');

    expect(mockOpen).toHaveBeenLastCalledWith({
      urls: ['data:text/csv;base64,Wm/Dqw=='],
      filenames: ['sleep.csv'],
      type: 'text/csv',
      useInternalStorage: true,
      failOnCancel: false,
    });
  });

  it('rejects when the dialog fails', async () => {
    mockOpen.mockRejectedValue(new Error('activityError'));

    await expect(shareCsv('sleep.csv', '')).rejects.toThrow('activityError');
  });
});
