import type {Subscribe} from '../../utils/createEmitter';

export type CryEvent =
  | {type: 'cry'}
  /** Sent once per captured second, analysed or not, and before any `cry` in it. It carries no audio. */
  | {type: 'frame'}
  /** The system took or returned the microphone while detection was started. */
  | {type: 'captureStateChange'; isCapturing: boolean};

type CaptureResult = 'started' | 'permissionDenied' | 'unavailable';

export type CryDetector = {
  /** Resolves with whether microphone access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Opens the microphone. It may be called again to retry, and never rejects. */
  startDetection: () => Promise<CaptureResult>;
  stopDetection: () => Promise<void>;
  /** While disabled, which is the initial state, capture stays open and frames are dropped. */
  setAnalysisEnabled: (isEnabled: boolean) => void;
  subscribe: Subscribe<CryEvent>;
};
