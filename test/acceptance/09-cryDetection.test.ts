import {act} from '@testing-library/react-native';
import {getLightColor, sampleLight} from '../support/light';
import {advanceScreen, renderApp} from '../support/renderApp';
import {synthesizeCryFrames} from '../support/synthesizeCry';

async function playCryNearPhone() {
  const app = await renderApp({
    isPlaying: true,
    settings: {cryDetection: true},
  });
  app.storage.writes = [];
  for (const frame of synthesizeCryFrames()) {
    act(() => app.cryDetector.microphone.emitFrame(frame));
    await advanceScreen(app, 1000);
  }
  return app;
}

describe('acceptance check 9: cry detection', () => {
  it('switches the sound to the soothe preset', async () => {
    const app = await playCryNearPhone();

    expect(app.audioPlayer.soundId).toBe('shush');
  });

  it('switches the color to the soothe preset', async () => {
    await playCryNearPhone();

    expect(getLightColor()).toBe('#FF5A3C');
  });

  it('switches the brightness to the soothe preset', async () => {
    const app = await playCryNearPhone();

    expect((await sampleLight(app, 1000)).maxOpacity).toBeCloseTo(0.3);
  });

  it('writes nothing to storage or to a file', async () => {
    const app = await playCryNearPhone();

    expect(app.storage.writes).toEqual([]);
    expect(app.fileTransfer.sharedFiles).toEqual([]);
  });
});
