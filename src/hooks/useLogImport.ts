import {useState} from 'react';
import {LOG_UNREADABLE_MESSAGE} from '../constants/messages';
import {
  MAX_IMPORT_BYTE_COUNT,
  type DateOrder,
} from '../domain/sleep/importSleepCsv';
import {useAppDispatch} from '../redux/hooks';
import {usePlatform} from '../context/PlatformContext';
import {
  commitImport,
  previewImport,
  type ImportPreview,
} from '../redux/thunks/logTransfer';
import {formatCount} from '../utils/formatCount';
import {formatImportError} from '../utils/formatImportResult';
import {toPercent} from '../utils/toPercent';
import {useExclusiveTask} from './useExclusiveTask';
import {useShowToast} from './useShowToast';

type ImportInput = {csvText: string; dateOrder?: DateOrder};

type ImportState =
  | {step: 'idle'; errorMessage?: string}
  | {step: 'reading' | 'adding'}
  | {
      step: 'dateOrder';
      sampleDate: string;
      chooseOrder: (dateOrder: DateOrder) => void;
    }
  | {step: 'preview'; preview: ImportPreview; confirmImport: () => void};

/** The steps from picking a file to adding its entries. Nothing is stored before `confirmImport`. */
export function useLogImport() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {fileTransfer} = usePlatform().services;
  const {runTask} = useExclusiveTask();
  const [state, setState] = useState<ImportState>({step: 'idle'});
  const [progressPercent, setProgressPercent] = useState(0);

  const onProgress = (ratio: number) => setProgressPercent(toPercent(ratio));
  const showError = (errorMessage: string) =>
    setState({step: 'idle', errorMessage});

  async function addEntries(input: ImportInput, preview: ImportPreview) {
    setState({step: 'adding'});
    if ((await dispatch(commitImport(preview, onProgress))) === 'outdated') {
      showToast({
        message: 'Your log changed meanwhile, so the file was checked again.',
      });
      await showPreview(input);
      return;
    }
    setState({step: 'idle'});
    showToast({
      message: `${formatCount(preview.intervals.length, 'entry', 'entries')} added to your log.`,
    });
  }

  async function showPreview(input: ImportInput) {
    setState({step: 'reading'});
    const result = await dispatch(
      previewImport(input.csvText, {dateOrder: input.dateOrder, onProgress}),
    );
    switch (result.status) {
      case 'success':
        return setState({
          step: 'preview',
          preview: result,
          confirmImport: () => runTask('add', () => addEntries(input, result)),
        });
      case 'needsDateOrder':
        return setState({
          step: 'dateOrder',
          sampleDate: result.sampleDate,
          chooseOrder: dateOrder =>
            runTask('read', () => showPreview({...input, dateOrder})),
        });
      case 'error':
        return showError(formatImportError(result.error));
      case 'logUnreadable':
        return showError(LOG_UNREADABLE_MESSAGE);
    }
  }

  async function readPickedFile() {
    try {
      const file = await fileTransfer.pickFile();
      if (file && (file.byteCount ?? 0) > MAX_IMPORT_BYTE_COUNT) {
        showError(formatImportError({code: 'fileTooLarge'}));
      } else if (file) {
        await showPreview({csvText: await file.readText()});
      }
    } catch {
      showError(
        'This file couldn’t be opened. Choose a CSV text file that is stored on this phone.',
      );
    }
  }

  return {
    state,
    progressPercent,
    startImport: () => runTask('read', readPickedFile),
    cancelImport: () => setState({step: 'idle'}),
  };
}
