import NativeWatchBridge from '../../../src/native/NativeWatchBridge';
import {createWatchHeartSource} from '../../../src/services/heart/createWatchHeartSource';

jest.mock('../../../src/native/NativeWatchBridge', () => ({
  enableEvents: jest.fn(),
  onHeartReading: jest.fn(),
  onStatusChange: jest.fn(),
}));

it('stamps a reading with the phone’s clock', () => {
  jest.useFakeTimers({now: 5000});
  const listener = jest.fn();
  createWatchHeartSource().subscribe(listener);
  const [emitReading] =
    jest.mocked(NativeWatchBridge).onHeartReading.mock.lastCall!;

  void emitReading({bpm: 72});

  expect(listener).toHaveBeenCalledWith({
    type: 'sample',
    sample: {bpm: 72, receivedAt: 5000},
  });
});
