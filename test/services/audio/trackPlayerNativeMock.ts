import {DeviceEventEmitter} from 'react-native';

let playWhenReady = false;

function mockCommand() {
  return jest.fn<Promise<void>, [unknown]>().mockResolvedValue();
}

function mockPlayWhenReadyCommand(value: boolean) {
  return jest.fn(() => {
    playWhenReady = value;
    return Promise.resolve();
  });
}

/** Replaces the library's native module. It sends no event by itself, so that tests set the order. */
export const nativePlayer = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SKIP_TO_NEXT: 'next',
  CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
  REPEAT_QUEUE: 'queue',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setupPlayer: mockCommand(),
  updateOptions: mockCommand(),
  updateNowPlayingMetadata: mockCommand(),
  setRepeatMode: mockCommand(),
  setVolume: mockCommand(),
  setRate: mockCommand(),
  load: mockCommand(),
  add: mockCommand(),
  setQueue: mockCommand(),
  reset: mockCommand(),
  play: mockPlayWhenReadyCommand(true),
  pause: mockPlayWhenReadyCommand(false),
  stop: mockPlayWhenReadyCommand(false),
  getPlayWhenReady: jest.fn(() => Promise.resolve(playWhenReady)),
};

export function resetNativePlayer() {
  playWhenReady = false;
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
}

/** Pauses as the system does, without a call from the app. */
export function pauseNativePlayer() {
  playWhenReady = false;
}

export type NativeEvent = [name: string, payload?: object];

/** Delivers the events in one task, then waits for the promises that they started. */
export async function emitNativeEvents(...events: NativeEvent[]) {
  events.forEach(event => DeviceEventEmitter.emit(...event));
  await new Promise(resolve => setImmediate(resolve));
}
