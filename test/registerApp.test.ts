import {AppRegistry, Platform} from 'react-native';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {
  createQueueItem,
  type CommandFields,
} from '../dev/fakes/createFakeSurfaceBridge';
import {registerApp} from '../registerApp';
import {MINUTE_MS} from '../src/constants/time';
import {installFakeClock, NOW_MS, skipTime} from './support/clock';
import {createStoredValues, readStoredEntries} from './support/storedValues';

function launchAndroidHeadless(...commands: CommandFields[]) {
  installFakeClock(NOW_MS);
  jest.replaceProperty(Platform, 'OS', 'android');
  const registerSpy = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockReturnValue();
  const services = createFakeServices('lifetime');
  services.device.setForeground(false);
  services.surfaceBridge.queue = commands.map(createQueueItem);
  services.storage.values = createStoredValues({});

  registerApp({services, DateTimePicker: () => null});

  const [, getTask] = registerSpy.mock.lastCall!;
  return {services, runTask: () => getTask()({})};
}

describe('Android’s headless task', () => {
  it('ends only after a queued Asleep is stored', async () => {
    const {services, runTask} = launchAndroidHeadless({type: 'logAsleep'});

    await runTask();

    expect(readStoredEntries(services.storage.values)).toHaveLength(1);
  });

  it('ends a pause that has expired', async () => {
    const {services, runTask} = launchAndroidHeadless(
      {type: 'startPlayback'},
      {type: 'pausePlayback'},
    );
    await runTask();
    skipTime(30 * MINUTE_MS);

    await runTask();

    expect(services.surfaceBridge.snapshots.slice(-2)).toMatchObject([
      {status: 'paused'},
      {status: 'idle'},
    ]);
  });
});
