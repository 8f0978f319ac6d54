import {sampleLight} from '../support/light';
import {advanceScreen, renderApp} from '../support/renderApp';
import {dragSlider} from '../support/userActions';

async function sampleLightAfterTempoChange() {
  const app = await renderApp({isPlaying: true, settings: {tempoBpm: 60}});
  await dragSlider('Tempo', 90);
  await advanceScreen(app, 2000);
  return {app, light: await sampleLight(app, 10_000)};
}

describe('acceptance check 1: tempo', () => {
  it('pulses every 667 ms after the tempo is set to 90', async () => {
    const {light} = await sampleLightAfterTempoChange();

    expect(Math.abs(light.getPeriodMs() - 667)).toBeLessThan(2);
  });

  it('plays the 75 BPM recording at rate 1.2', async () => {
    const {app} = await sampleLightAfterTempoChange();

    expect(app.audioPlayer.rate).toBe(1.2);
  });

  it('peaks within 20 ms of each first heart sound', async () => {
    const {light} = await sampleLightAfterTempoChange();

    const errorsMs = light.audioPhasesAtPeaks.map(
      phase => Math.abs(phase - 0.35) * 667,
    );
    expect(errorsMs).toHaveLength(15);
    expect(Math.max(...errorsMs)).toBeLessThan(20);
  });
});
