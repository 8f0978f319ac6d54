import './provideNativeViews';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {registerApp} from '../../registerApp';
import {exportSleepCsv} from '../../src/domain/sleep/exportSleepCsv';
import {commitImport, previewImport} from '../../src/redux/thunks/logTransfer';
import {createFakeBilling} from '../fakes/createFakeBilling';
import {createFakeCryDetector} from '../fakes/createFakeCryDetector';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {createFakeHeartSource} from '../fakes/createFakeHeartSource';
import {createFakeSurfaceBridge} from '../fakes/createFakeSurfaceBridge';
import {createSampleEntries} from '../fakes/createSampleEntries';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {ControlPanel} from './ControlPanel';
import {createBrowserAudioPlayer} from './createBrowserAudioPlayer';
import {createBrowserFileTransfer} from './createBrowserFileTransfer';

const services = {
  audioPlayer: createBrowserAudioPlayer(),
  billing: createFakeBilling(createAsyncStorage('fakeStore')),
  cryDetector: createFakeCryDetector(),
  device: createFakeDevice(),
  fileTransfer: createBrowserFileTransfer(),
  heartSource: createFakeHeartSource(),
  storage: createAsyncStorage('lullbeat'),
  surfaceBridge: createFakeSurfaceBridge(),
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
