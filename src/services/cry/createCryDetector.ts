import {is, literal, object} from 'valibot';
import {createCryAnalyzer, type CryAnalyzer} from '../../domain/cry';
import {FRAME_LENGTH} from '../../domain/cry/frame';
import type {
  CaptureState,
  MicrophoneFrame,
  Spec,
} from '../../native/NativeMicrophone';
import {createEmitter} from '../../utils/createEmitter';
import type {CryDetector, CryEvent} from './CryDetector';
import {decodePcm} from './decodePcm';

type AddListener<Event> = (listener: (event: Event) => void) => {
  remove: () => void;
};

export type Microphone = Pick<
  Spec,
  'requestPermission' | 'startCapture' | 'stopCapture'
> & {
  onFrame: AddListener<MicrophoneFrame>;
  onCaptureStateChange: AddListener<CaptureState>;
};

const permissionErrorSchema = object({code: literal('permission_denied')});

export function createCryDetector(microphone: Microphone): CryDetector {
  const {subscribe, emit} = createEmitter<CryEvent>();
  let isAnalysisEnabled = false;
  /** Discarded at every gap in the input, so that frames before a gap never count after it. */
  let analyzer: CryAnalyzer | null = null;

  function handleFrame({pcmBase64}: MicrophoneFrame): void {
    emit({type: 'frame'});
    if (!isAnalysisEnabled) {
      return;
    }
    analyzer ??= createCryAnalyzer();
    const samples = decodePcm(pcmBase64);
    if (samples.length === FRAME_LENGTH && analyzer.processFrame(samples)) {
      emit({type: 'cry'});
    }
  }

  microphone.onFrame(handleFrame);
  microphone.onCaptureStateChange(({isCapturing}) => {
    analyzer = null;
    emit({type: 'captureStateChange', isCapturing});
  });

  return {
    requestPermission: () => microphone.requestPermission(),
    startDetection: async () => {
      try {
        await microphone.startCapture();
        return 'started';
      } catch (error) {
        return is(permissionErrorSchema, error)
          ? 'permissionDenied'
          : 'unavailable';
      }
    },
    stopDetection: () => {
      analyzer = null;
      return microphone.stopCapture();
    },
    setAnalysisEnabled: isEnabled => {
      isAnalysisEnabled = isEnabled;
      if (!isEnabled) {
        analyzer = null;
      }
    },
    subscribe,
  };
}
