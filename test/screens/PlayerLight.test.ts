import {act, fireEvent, screen} from '@testing-library/react-native';
import {getLightColor, getOpacity, sampleLight} from '../support/light';
import {advanceScreen, renderApp} from '../support/renderApp';
import {findRerenderedElements} from '../support/renders';
import {dragSlider, pressButtons, pressControl} from '../support/userActions';
import {
  setBrightness,
  setColor,
  setSound,
  setTempo,
} from '../../src/redux/slices/settingsSlice';
import type {AppOptions} from '../support/startApp';

async function playForSecond(options: AppOptions = {}) {
  const app = await renderApp({isPlaying: true, ...options});
  await advanceScreen(app, 1000);
  return app;
}

describe('the light', () => {
  it('is an unlit disc with a ring in the chosen color while idle', async () => {
    await renderApp({settings: {colorHex: '#8FD6A8'}});

    expect(getOpacity('light')).toBe(0);
    expect(screen.getByTestId('unlitDisc')).toHaveStyle({
      borderColor: '#8FD6A8',
    });
  });

  it('pulses between 30% and 100% of the set brightness', async () => {
    const light = await sampleLight(await playForSecond(), 2000);

    expect(light.minOpacity).toBeCloseTo(0.18);
    expect(light.maxOpacity).toBeCloseTo(0.6);
  });

  it('pulses at the tempo with a noise', async () => {
    const app = await playForSecond({
      settings: {soundId: 'rain', tempoBpm: 50},
    });

    expect((await sampleLight(app, 6000)).getPeriodMs()).toBeCloseTo(1200, -1);
  });

  it.each([
    setTempo(90),
    setSound('clear'),
    setColor('#8FD6A8'),
    setBrightness(1),
  ])('does not jump on $type', async action => {
    const app = await playForSecond();
    await advanceScreen(app, 300);

    act(() => void app.store.dispatch(action));

    expect((await sampleLight(app, 2000)).maxStep).toBeLessThan(0.07);
  });

  it('takes the color of a pressed swatch', async () => {
    await renderApp();

    await pressControl('radio', 'Mint');

    expect(getLightColor()).toBe('#8FD6A8');
  });
});

describe('the screen', () => {
  it.each([
    [true, ['Turn on']],
    [true, ['Full screen']],
    [false, ['Turn on', 'Turn off']],
    [false, ['Turn on', 'Settings']],
  ])('is kept awake (%s) after %j', async (expectedValue, buttonNames) => {
    const app = await renderApp();

    await pressButtons(...buttonNames);

    expect(app.device.isKeptAwake).toBe(expectedValue);
  });
});

describe('the controls', () => {
  it.each([
    [true, 19_500, 1],
    [true, 22_000, 0.25],
    [false, 22_000, 1],
  ])(
    'with isPlaying %s have after %d ms the opacity %d',
    async (isPlaying, durationMs, expectedOpacity) => {
      const app = await renderApp({isPlaying});

      await advanceScreen(app, durationMs);

      expect(getOpacity('controls')).toBe(expectedOpacity);
    },
  );

  it('stay dim when the timer ends', async () => {
    const app = await renderApp({
      isPlaying: true,
      settings: {timerMinutes: 1, fadeSeconds: 5},
    });

    await advanceScreen(app, 67_000);

    expect(getOpacity('controls')).toBe(0.25);
  });

  it('are restored by the next touch', async () => {
    const app = await renderApp({isPlaying: true});
    await advanceScreen(app, 22_000);

    fireEvent(screen.getByTestId('player'), 'startShouldSetResponderCapture');
    await advanceScreen(app, 500);

    expect(getOpacity('controls')).toBe(1);
  });
});

describe('while playing untouched', () => {
  it('nothing renders', async () => {
    const app = await playForSecond();

    expect(
      await findRerenderedElements(() => advanceScreen(app, 30_000)),
    ).toHaveLength(0);
  });

  it('nothing is dispatched or written', async () => {
    const app = await playForSecond({settings: {timerMinutes: 30}});
    const onDispatch = jest.fn();
    app.store.subscribe(onDispatch);
    app.storage.writes = [];

    await advanceScreen(app, 30_000);

    expect(onDispatch).not.toHaveBeenCalled();
    expect(app.storage.writes).toEqual([]);
  });

  it('a countdown renders only its own text', async () => {
    const app = await playForSecond({settings: {timerMinutes: 30}});

    const elements = await findRerenderedElements(() =>
      advanceScreen(app, 9000),
    );

    expect(screen.getByText('29:50')).toBeOnTheScreen();
    expect(elements).toHaveLength(0);
  });
});

it.each(['Tempo', 'Volume', 'Brightness', 'Size'])(
  'renders no other control during a drag of %s',
  async name => {
    await playForSecond();

    const elements = await findRerenderedElements(() => dragSlider(name, 80));

    const controls = elements.filter(
      ({type, props}) => typeof type === 'string' && props.accessible,
    );
    expect(controls).toHaveLength(1);
    expect(controls[0]).toHaveAccessibleName(name);
  },
);
