import type {HeartSample} from '../../domain/heart/heartTempo';
import type {Subscribe} from '../../utils/createEmitter';

export const WATCH_STATUSES = [
  'noWatch',
  'appNotInstalled',
  'notReachable',
  'connected',
] as const;

export type WatchStatus = (typeof WATCH_STATUSES)[number];

export type HeartEvent =
  {type: 'sample'; sample: HeartSample} | {type: 'statusChange'};

/** The watch's remote commands arrive through `SurfaceBridge`, in one queue with the widgets' commands. */
export type HeartSource = {
  getStatus: () => Promise<WatchStatus>;
  subscribe: Subscribe<HeartEvent>;
};
