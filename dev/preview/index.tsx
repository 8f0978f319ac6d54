import './provideNativeViews';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {registerApp} from '../../registerApp';
import {exportSleepCsv} from '../../src/domain/sleep/exportSleepCsv';
import {commitImport, previewImport} from '../../src/redux/thunks/logTransfer';
import {createFakeBilling} from '../fakes/createFakeBilling';
import {createFakeServices} from '../fakes/createFakeServices';
import {createSampleEntries} from '../fakes/createSampleEntries';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {ControlPanel} from './ControlPanel';
import {createBrowserAudioPlayer} from './createBrowserAudioPlayer';
import {createBrowserFileTransfer} from './createBrowserFileTransfer';

const services = {
  ...createFakeServices(),
  audioPlayer: createBrowserAudioPlayer(),
  billing: createFakeBilling(createAsyncStorage('fakeStore')),
  fileTransfer: createBrowserFileTransfer(),
  storage: createAsyncStorage('lullbeat'),
};

const store = registerApp({services, DateTimePicker: BrowserDateTimePicker});

async function importSampleLog() {
  const csvText = await exportSleepCsv(createSampleEntries(105, Date.now()));
  const preview = await store.dispatch(previewImport(csvText));
  if (preview.status === 'success') {
    await store.dispatch(commitImport(preview));
  }
}

document.addEventListener('visibilitychange', () =>
  services.device.setForeground(!document.hidden),
);

AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
createRoot(document.getElementById('panel')!).render(
  <ControlPanel {...services} onAddSampleLog={() => void importSampleLog()} />,
);
