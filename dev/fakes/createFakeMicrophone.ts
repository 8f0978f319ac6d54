import {fromByteArray} from 'base64-js';
import type {
  CaptureState,
  MicrophoneFrame,
} from '../../src/native/NativeMicrophone';
import type {Microphone} from '../../src/services/cry/createCryDetector';
import {clamp} from '../../src/utils/clamp';
import {createEmitter} from '../../src/utils/createEmitter';

export type FakeMicrophone = Microphone & {
  isPermissionGranted: boolean;
  isAvailable: boolean;
  isCapturing: boolean;
  /** Delivers `samples`, in [-1, 1], only while capturing. */
  emitFrame: (samples: Float32Array) => void;
  /** Simulates the system taking or returning the input. */
  emitCaptureState: (isCapturing: boolean) => void;
};

function encodePcm(samples: Float32Array): string {
  const pcm = Int16Array.from(samples, sample =>
    clamp(Math.round(sample * 32_768), -32_768, 32_767),
  );
  return fromByteArray(new Uint8Array(pcm.buffer));
}

function rejectWithCode(code: string): Promise<never> {
  return Promise.reject(
    Object.assign(new Error(`startCapture failed with code ${code}`), {code}),
  );
}

export function createFakeMicrophone(): FakeMicrophone {
  const frames = createEmitter<MicrophoneFrame>();
  const captureStates = createEmitter<CaptureState>();

  const microphone: FakeMicrophone = {
    isPermissionGranted: true,
    isAvailable: true,
    isCapturing: false,
    requestPermission: () => Promise.resolve(microphone.isPermissionGranted),
    startCapture: () => {
      if (!microphone.isPermissionGranted) {
        return rejectWithCode('permission_denied');
      }
      if (!microphone.isAvailable) {
        return rejectWithCode('unavailable');
      }
      microphone.isCapturing = true;
      return Promise.resolve();
    },
    stopCapture: () => {
      microphone.isCapturing = false;
      return Promise.resolve();
    },
    onFrame: listener => ({remove: frames.subscribe(listener)}),
    onCaptureStateChange: listener => ({
      remove: captureStates.subscribe(listener),
    }),
    emitFrame: samples => {
      if (microphone.isCapturing) {
        frames.emit({pcmBase64: encodePcm(samples)});
      }
    },
    emitCaptureState: isCapturing => {
      microphone.isCapturing = isCapturing;
      captureStates.emit({isCapturing});
    },
  };
  return microphone;
}
