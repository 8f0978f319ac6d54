import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** One second of 16 kHz mono audio: 16,000 little-endian Int16 samples. */
export type MicrophoneFrame = {pcmBase64: string};

export type CaptureState = {isCapturing: boolean};

export interface Spec extends TurboModule {
  /** Shows the system prompt if needed, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Starts capture and enables events; restarts it if it was interrupted, and does
   * nothing if it is running. Never prompts. Rejects with the code
   * `permission_denied` or `unavailable`.
   */
  startCapture(): Promise<void>;
  stopCapture(): Promise<void>;
  readonly onFrame: CodegenTypes.EventEmitter<MicrophoneFrame>;
  /** Reports that a call, a route change or another app took or returned the input. */
  readonly onCaptureStateChange: CodegenTypes.EventEmitter<CaptureState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Microphone');
