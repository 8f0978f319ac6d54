import type {
  AudioEvent,
  AudioPlayer,
} from '../../src/services/audio/AudioPlayer';
import {createEmitter} from '../../src/utils/createEmitter';

const PROGRESS_INTERVAL_MS = 250;

/** A heartbeat plays in an audio element, which keeps its pitch at any rate. A noise plays from a buffer, which loops without a gap. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const {subscribe, emit} = createEmitter<AudioEvent>();
  const element = Object.assign(new Audio(), {loop: true});
  let noise: {context: AudioContext; gainNode: GainNode} | null = null;
  let isPlaying = false;

  setInterval(() => {
    if (isPlaying) {
      emit({
        type: 'progress',
        positionSeconds: (noise?.context ?? element).currentTime,
      });
    }
  }, PROGRESS_INTERVAL_MS);

  async function loadNoise(response: Response) {
    const context = new AudioContext();
    await context.suspend();
    const buffer = await context.decodeAudioData(await response.arrayBuffer());
    const source = new AudioBufferSourceNode(context, {buffer, loop: true});
    const gainNode = new GainNode(context, {gain: element.volume});
    source.connect(gainNode).connect(context.destination);
    source.start();
    noise = {context, gainNode};
  }

  async function stop() {
    isPlaying = false;
    element.pause();
    await noise?.context.close();
    noise = null;
  }

  return {
    subscribe,
    stop,
    async loadSound(sound, rate) {
      await stop();
      const response = await fetch(`/assets/src/assets/sounds/${sound.id}.wav`);
      if (sound.kind === 'noise') {
        await loadNoise(response);
      } else {
        URL.revokeObjectURL(element.src);
        element.src = URL.createObjectURL(await response.blob());
        element.playbackRate = rate;
      }
    },
    async play() {
      await (noise ? noise.context.resume() : element.play());
      isPlaying = true;
    },
    async pause() {
      isPlaying = false;
      element.pause();
      await noise?.context.suspend();
    },
    async setVolume(gain) {
      element.volume = gain;
      noise?.gainNode.gain.setValueAtTime(gain, 0);
    },
    async setRate(rate) {
      element.playbackRate = rate;
    },
    async setCard({subtitle}) {
      navigator.mediaSession.metadata = new MediaMetadata({
        title: 'Lullbeat',
        artist: subtitle,
      });
    },
  };
}
