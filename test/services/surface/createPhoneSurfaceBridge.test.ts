import {PermissionsAndroid, Platform} from 'react-native';
import NativeSurfaceBridge from '../../../src/native/NativeSurfaceBridge';
import {createPhoneSurfaceBridge} from '../../../src/services/surface/createPhoneSurfaceBridge';

jest.mock('../../../src/native/NativeSurfaceBridge', () => ({
  enableEvents: jest.fn(),
  onCommandQueued: jest.fn(),
  readCommands: jest.fn(),
}));

const command = {
  id: 'first',
  type: 'logAsleep',
  issuedAtMs: 1_799_000_000_000,
  origin: 'live',
};

afterEach(() => jest.restoreAllMocks());

it.each([
  [JSON.stringify(command), command],
  ['{"id":"fir', null],
])('reads the queued text %s', async (commandJson, expectedCommand) => {
  jest
    .mocked(NativeSurfaceBridge)
    .readCommands.mockResolvedValue([{id: 'first', commandJson}]);

  expect(await createPhoneSurfaceBridge().readCommands()).toEqual([
    {id: 'first', command: expectedCommand},
  ]);
});

it.each([
  ['android', 33, [['android.permission.POST_NOTIFICATIONS']]],
  ['android', 32, []],
  ['ios', '26.0', []],
] as const)(
  'on %s %s requests the permissions %j',
  async (platform, version, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const requestSpy = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('denied');

    await createPhoneSurfaceBridge().requestNotificationPermission();

    expect(requestSpy.mock.calls).toEqual(expectedCalls);
  },
);
