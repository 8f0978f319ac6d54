import * as v from 'valibot';
import {SECOND_MS} from '../../constants/time';
import {colorHexSchema, soundIdSchema} from '../settings/settings';

const PLAYBACK_COMMAND_LIFETIME_MS = 30 * SECOND_MS;

/** The largest value that `Date` accepts. */
const MAX_TIME_MS = 8.64e15;

const commonFields = {
  id: v.pipe(v.string(), v.nonEmpty()),
  issuedAtMs: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIME_MS)),
  origin: v.picklist(['widget', 'live', 'watch']),
};

const commandSchema = v.variant('type', [
  v.object({...commonFields, type: v.literal('startPlayback')}),
  v.object({...commonFields, type: v.literal('pausePlayback')}),
  v.object({...commonFields, type: v.literal('stopPlayback')}),
  v.object({
    ...commonFields,
    type: v.literal('setSound'),
    soundId: soundIdSchema,
  }),
  v.object({
    ...commonFields,
    type: v.literal('setColor'),
    colorHex: colorHexSchema,
  }),
  v.object({...commonFields, type: v.literal('setVolume'), volume: v.number()}),
  v.object({...commonFields, type: v.literal('logAsleep')}),
  v.object({...commonFields, type: v.literal('logAwake')}),
]);

/** States the intended result, never a toggle or a step. Swift and Kotlin write it as JSON. */
export type SurfaceCommand = v.InferOutput<typeof commandSchema>;
export type SleepCommand = Extract<
  SurfaceCommand,
  {type: 'logAsleep' | 'logAwake'}
>;
export type PlaybackCommand = Exclude<SurfaceCommand, SleepCommand>;

/**
 * - `applied`: the state now matches the command. For a start, the sound is playing.
 * - `ignored`: the command was malformed, expired or in conflict with the log.
 * - `noAccess`: there is no entitlement.
 * - `failed`: the system refused to start the sound.
 */
export type CommandOutcome = 'applied' | 'ignored' | 'noAccess' | 'failed';

const commandJsonSchema = v.pipe(v.string(), v.parseJson(), commandSchema);

/** Returns null when `commandJson` is malformed or has an unknown type. */
export function parseSurfaceCommand(
  commandJson: string,
): SurfaceCommand | null {
  const result = v.safeParse(commandJsonSchema, commandJson);
  return result.success ? result.output : null;
}

export function isSleepCommand(
  command: SurfaceCommand,
): command is SleepCommand {
  return command.type === 'logAsleep' || command.type === 'logAwake';
}

/** A command from the future has an unknown age, because the clock has moved back since. */
export function isCommandExpired(
  command: PlaybackCommand,
  nowMs: number,
): boolean {
  return Math.abs(nowMs - command.issuedAtMs) > PLAYBACK_COMMAND_LIFETIME_MS;
}
