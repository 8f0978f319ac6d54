import {renderApp} from '../support/renderApp';
import {dragSlider, getSlider} from '../support/userActions';

describe('acceptance check 2: tempo limits', () => {
  it.each([
    [10, '50 BPM'],
    [140, '90 BPM'],
  ])('stops a drag to %d at %s', async (draggedValue, expectedText) => {
    await renderApp();

    await dragSlider('Tempo', draggedValue);

    expect(getSlider('Tempo')).toHaveAccessibilityValue({text: expectedText});
  });
});
