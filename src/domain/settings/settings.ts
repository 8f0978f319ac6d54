import * as v from 'valibot';
import {SOUND_IDS} from '../sound/sounds';

export type Range = {min: number; max: number};

export const BRIGHTNESS_RANGE: Range = {min: 0.05, max: 1};
export const SIZE_RATIO_RANGE: Range = {min: 0.2, max: 1};
export const TEMPO_BPM_RANGE: Range = {min: 50, max: 90};
export const VOLUME_RANGE: Range = {min: 0, max: 1};
export const TIMER_MINUTES_RANGE: Range = {min: 1, max: 720};
export const FADE_SECONDS_RANGE: Range = {min: 5, max: 60};
export const SOOTHE_SECONDS_RANGE: Range = {min: 60, max: 900};

export const soundIdSchema = v.picklist(SOUND_IDS);
export const colorHexSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

function createNumberSchema({min, max}: Range) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(range: Range) {
  return v.pipe(createNumberSchema(range), v.integer());
}

const flagSchema = v.fallback(v.boolean(), false);
const timerMinutesSchema = createIntegerSchema(TIMER_MINUTES_RANGE);

const soothePresetSchema = v.object({
  soundId: v.fallback(soundIdSchema, 'shush'),
  colorHex: v.fallback(colorHexSchema, '#FF5A3C'),
  brightness: v.fallback(createNumberSchema(BRIGHTNESS_RANGE), 0.3),
  durationSec: v.fallback(createIntegerSchema(SOOTHE_SECONDS_RANGE), 120),
});

const settingsSchema = v.object({
  colorHex: v.fallback(colorHexSchema, '#FF9F43'),
  brightness: v.fallback(createNumberSchema(BRIGHTNESS_RANGE), 0.6),
  sizeRatio: v.fallback(createNumberSchema(SIZE_RATIO_RANGE), 0.65),
  fullScreen: flagSchema,
  tempoBpm: v.fallback(createIntegerSchema(TEMPO_BPM_RANGE), 60),
  followHeart: flagSchema,
  soundId: v.fallback(soundIdSchema, 'deepWomb'),
  volume: v.fallback(createNumberSchema(VOLUME_RANGE), 0.3),
  timerMinutes: v.fallback(v.nullable(timerMinutesSchema), null),
  fadeSeconds: v.fallback(createIntegerSchema(FADE_SECONDS_RANGE), 20),
  cryDetection: flagSchema,
  soothePreset: v.fallback(soothePresetSchema, v.parse(soothePresetSchema, {})),
  hasRequestedNotifications: flagSchema,
});

export type SoothePreset = v.InferOutput<typeof soothePresetSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Replaces each missing or invalid field with its own default. Throws unless `input` is an object. */
export function parseSettings(input: unknown): Settings {
  return v.parse(settingsSchema, input);
}

export const DEFAULT_SETTINGS = parseSettings({});

const timerTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits(),
  v.toNumber(),
  timerMinutesSchema,
);

/** Returns null unless `text` is a whole number in `TIMER_MINUTES_RANGE`. */
export function parseTimerMinutes(text: string): number | null {
  const result = v.safeParse(timerTextSchema, text);
  return result.success ? result.output : null;
}
