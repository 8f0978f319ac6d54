import {parseSettings} from '../../../src/domain/settings/settings';

it('fills in every default', () => {
  expect(parseSettings({})).toEqual({
    colorHex: '#FF9F43',
    brightness: 0.6,
    sizeRatio: 0.65,
    fullScreen: false,
    tempoBpm: 60,
    followHeart: false,
    soundId: 'deepWomb',
    volume: 0.3,
    timerMinutes: null,
    fadeSeconds: 20,
    cryDetection: false,
    soothePreset: {
      soundId: 'shush',
      colorHex: '#FF5A3C',
      brightness: 0.3,
      durationSec: 120,
    },
    hasRequestedNotifications: false,
  });
});

it.each([
  ['soundId', 'thunder', 'deepWomb'],
  ['volume', 7, 0.3],
  ['brightness', '1', 0.6],
  ['colorHex', 'white', '#FF9F43'],
  ['timerMinutes', 721, null],
])('replaces an invalid %s alone', (field, invalidValue, defaultValue) => {
  expect(parseSettings({[field]: invalidValue, tempoBpm: 80})).toMatchObject({
    [field]: defaultValue,
    tempoBpm: 80,
  });
});
