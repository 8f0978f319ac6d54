import type {
  HeartEvent,
  HeartSource,
  WatchStatus,
} from '../../src/services/heart/HeartSource';
import {createEmitter} from '../../src/utils/createEmitter';

export type FakeHeartSource = HeartSource & {
  emitSample: (bpm: number) => void;
  setStatus: (status: WatchStatus) => void;
};

export function createFakeHeartSource(): FakeHeartSource {
  const {subscribe, emit} = createEmitter<HeartEvent>();
  let currentStatus: WatchStatus = 'connected';
  return {
    subscribe,
    getStatus: () => Promise.resolve(currentStatus),
    emitSample: bpm =>
      emit({type: 'sample', sample: {bpm, receivedAt: Date.now()}}),
    setStatus(status) {
      currentStatus = status;
      emit({type: 'statusChange'});
    },
  };
}
