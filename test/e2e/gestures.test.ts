import {openPlayer} from './preview';

const SCREEN_CENTER = {x: 195, y: 420};

async function openFullScreen() {
  const player = await openPlayer();
  await player.getButton('Full screen').click();
  await player.page.getByTestId('controls').waitFor({state: 'hidden'});
  return player;
}

describe('Player', () => {
  it.each([
    [-200, '50 BPM'],
    [150, '90 BPM'],
  ])(
    'stops a drag of %d px past the end of Tempo at %s',
    async (offsetX, expectedText) => {
      const {dragSlider} = await openPlayer();

      const slider = await dragSlider('Tempo', offsetX);

      expect(await slider.getAttribute('aria-valuetext')).toBe(expectedText);
    },
  );

  it.each([
    [320, 568],
    [390, 844],
  ])('shows the largest light whole at %dx%d', async (width, height) => {
    const {page, dragSlider} = await openPlayer({width, height});

    await dragSlider('Size', 110);

    const bounds = (await page.getByTestId('light').boundingBox())!;
    expect(bounds).toMatchObject({x: 0, width, height: width});
    expect(bounds.y).toBeGreaterThanOrEqual(0);
  });

  it('moves no control when the size changes', async () => {
    const {getButton, dragSlider} = await openPlayer();
    const expectedBounds = await getButton('Sound: Deep Womb').boundingBox();

    await dragSlider('Size', 110);

    expect(await getButton('Sound: Deep Womb').boundingBox()).toEqual(
      expectedBounds,
    );
  });

  it('acts on the touch that ends the dimming', async () => {
    const {page, getButton} = await openPlayer();
    await getButton('Turn on').click();
    await page
      .locator('[data-testid=controls][style*="opacity: 0.25"]')
      .waitFor();

    await getButton('Asleep').click();

    expect(await getButton('Awake').isEnabled()).toBe(true);
  });

  it('keeps the purchase and an open entry through a reload', async () => {
    const {page, getButton} = await openPlayer();
    await getButton('Asleep').click();
    await getButton('Undo').waitFor();

    await page.reload();

    expect(await getButton('Awake').isEnabled()).toBe(true);
  });
});

describe('Full screen', () => {
  it.each([
    [-150, 0, 'Soft, volume 30%'],
    [150, 0, 'Vacuum, volume 30%'],
    [0, -300, 'Deep Womb, volume 35%'],
    [0, 300, 'Deep Womb, volume 25%'],
  ])(
    'takes one step for a swipe of (%d, %d)',
    async (offsetX, offsetY, expectedText) => {
      const {getButton, dragMouse} = await openFullScreen();

      await dragMouse(SCREEN_CENTER, offsetX, offsetY);

      expect(
        await getButton('Exit full screen').getAttribute('aria-valuetext'),
      ).toBe(expectedText);
    },
  );

  it('returns to Player on a double tap', async () => {
    const {page, getButton} = await openFullScreen();

    await page.mouse.dblclick(SCREEN_CENTER.x, SCREEN_CENTER.y);

    expect(await getButton('Turn off').isEnabled()).toBe(true);
  });
});

it('prints no warning during a bedtime', async () => {
  const {getButton, warnings} = await openPlayer();

  await getButton('Turn on').click();
  await getButton('Asleep').click();
  await getButton('Timer, off').click();
  await getButton('30 min').click();
  await getButton('Sleep Log').click();
  await getButton('Back').click();
  await getButton('Settings').click();

  expect(warnings).toEqual([]);
});
