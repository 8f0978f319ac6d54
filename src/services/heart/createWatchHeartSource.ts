import * as v from 'valibot';
import NativeWatchBridge from '../../native/NativeWatchBridge';
import {createEmitter} from '../../utils/createEmitter';
import {WATCH_STATUSES, type HeartEvent, type HeartSource} from './HeartSource';

export function createWatchHeartSource(): HeartSource {
  const {subscribe, emit} = createEmitter<HeartEvent>();
  NativeWatchBridge.onHeartReading(({bpm}) =>
    emit({type: 'sample', sample: {bpm, receivedAt: Date.now()}}),
  );
  NativeWatchBridge.onStatusChange(() => emit({type: 'statusChange'}));
  NativeWatchBridge.enableEvents();

  return {
    subscribe,
    getStatus: async () =>
      v.parse(v.picklist(WATCH_STATUSES), await NativeWatchBridge.getStatus()),
  };
}
