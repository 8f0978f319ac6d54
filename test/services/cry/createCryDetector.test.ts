import {createFakeMicrophone} from '../../../dev/fakes/createFakeMicrophone';
import {createCryDetector} from '../../../src/services/cry/createCryDetector';
import type {CryEvent} from '../../../src/services/cry/CryDetector';
import {
  synthesizeCryFrames,
  synthesizeFrames,
  synthesizeVoiceFrames,
} from '../../support/synthesizeCry';

/** Three frames of room noise and two of a cry: the last one triggers. */
const cryFrames = synthesizeCryFrames().slice(0, 5);
const roomFrames = cryFrames.slice(0, 3);
const framesBeforeTrigger = cryFrames.slice(0, 4);
const triggerFrame = cryFrames[4]!;

function createDetector() {
  const microphone = createFakeMicrophone();
  const detector = createCryDetector(microphone);
  const events: CryEvent[] = [];
  detector.subscribe(event => events.push(event));
  const emitFrames = (frames: Float32Array[]) =>
    frames.forEach(microphone.emitFrame);
  return {microphone, detector, events, emitFrames};
}

async function startDetector() {
  const context = createDetector();
  await context.detector.startDetection();
  context.detector.setAnalysisEnabled(true);
  return context;
}

describe('permission', () => {
  it.each([true, false])('resolves with the answer %s', async isGranted => {
    const {microphone, detector} = createDetector();
    microphone.isPermissionGranted = isGranted;

    expect(await detector.requestPermission()).toBe(isGranted);
  });

  it('reports a denied permission at the start', async () => {
    const {microphone, detector} = createDetector();
    microphone.isPermissionGranted = false;

    expect(await detector.startDetection()).toBe('permissionDenied');
  });
});

describe('start and stop', () => {
  it('reports that capture started', async () => {
    expect(await createDetector().detector.startDetection()).toBe('started');
  });

  it('reports a busy microphone', async () => {
    const {microphone, detector} = createDetector();
    microphone.isAvailable = false;

    expect(await detector.startDetection()).toBe('unavailable');
  });

  it('closes the microphone at the stop', async () => {
    const {microphone, detector} = await startDetector();

    await detector.stopDetection();

    expect(microphone.isCapturing).toBe(false);
  });

  it('discards the frames from before a stop', async () => {
    const {detector, events, emitFrames} = await startDetector();
    emitFrames(framesBeforeTrigger);

    await detector.stopDetection();
    await detector.startDetection();
    emitFrames([triggerFrame]);

    expect(events).not.toContainEqual({type: 'cry'});
  });
});

describe('analysis', () => {
  it('sends the frame event and then the cry event, with no audio in either', async () => {
    const {events, emitFrames} = await startDetector();

    emitFrames(cryFrames);

    expect(events.slice(-2)).toStrictEqual([{type: 'frame'}, {type: 'cry'}]);
  });

  it('sends only frame events until it is enabled', async () => {
    const {detector, events, emitFrames} = createDetector();
    await detector.startDetection();

    emitFrames(cryFrames);

    expect(events.map(({type}) => type)).toEqual([
      'frame',
      'frame',
      'frame',
      'frame',
      'frame',
    ]);
  });

  it('keeps the microphone open while it is disabled', async () => {
    const {microphone, detector} = await startDetector();

    detector.setAnalysisEnabled(false);

    expect(microphone.isCapturing).toBe(true);
  });

  it('discards the frames from before it was disabled', async () => {
    const {detector, events, emitFrames} = await startDetector();
    emitFrames(framesBeforeTrigger);

    detector.setAnalysisEnabled(false);
    detector.setAnalysisEnabled(true);
    emitFrames([triggerFrame]);

    expect(events).not.toContainEqual({type: 'cry'});
  });

  it('continues when it is enabled a second time', async () => {
    const {detector, events, emitFrames} = await startDetector();
    emitFrames(framesBeforeTrigger);

    detector.setAnalysisEnabled(true);
    emitFrames([triggerFrame]);

    expect(events).toContainEqual({type: 'cry'});
  });
});

describe('interruption', () => {
  it('reports the loss and the return of the microphone', async () => {
    const {microphone, events} = await startDetector();

    microphone.emitCaptureState(false);
    microphone.emitCaptureState(true);

    expect(events).toEqual([
      {type: 'captureStateChange', isCapturing: false},
      {type: 'captureStateChange', isCapturing: true},
    ]);
  });

  it('discards the frames from before it', async () => {
    const {microphone, events, emitFrames} = await startDetector();
    emitFrames(framesBeforeTrigger);

    microphone.emitCaptureState(false);
    microphone.emitCaptureState(true);
    emitFrames([triggerFrame]);

    expect(events).not.toContainEqual({type: 'cry'});
  });

  it('detects a cry after it', async () => {
    const {microphone, events, emitFrames} = await startDetector();
    microphone.emitCaptureState(false);
    microphone.emitCaptureState(true);

    emitFrames(cryFrames);

    expect(events).toContainEqual({type: 'cry'});
  });
});

describe('invalid input', () => {
  it.each<[string, (seconds: number) => number]>([
    ['silence', () => 0],
    ['a DC offset', () => 0.5],
    [
      'a clipped tone in the cry band',
      seconds => 10 * Math.sin(2 * Math.PI * 450 * seconds),
    ],
  ])('ignores %s', async (_, getSample) => {
    const {events, emitFrames} = await startDetector();

    emitFrames([...roomFrames, ...synthesizeFrames(10, getSample)]);

    expect(events).not.toContainEqual({type: 'cry'});
  });

  it('ignores clipped noise', async () => {
    const {events, emitFrames} = await startDetector();
    const noiseFrames = synthesizeVoiceFrames(
      () => ({pitchHz: 0, gain: 0}),
      10,
    );

    emitFrames([...roomFrames, ...noiseFrames]);

    expect(events).not.toContainEqual({type: 'cry'});
  });

  it.each([0, 15_999, 16_001])(
    'drops a frame of %d samples during a cry',
    async length => {
      const {events, emitFrames} = await startDetector();
      emitFrames(cryFrames);

      emitFrames([new Float32Array(length)]);

      expect(events.at(-1)).toEqual({type: 'frame'});
    },
  );
});
