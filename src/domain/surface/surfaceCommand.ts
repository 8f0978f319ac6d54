import * as v from 'valibot';
import {SOUND_IDS} from '../sound/sounds';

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
    soundId: v.picklist(SOUND_IDS),
  }),
  v.object({
    ...commonFields,
    type: v.literal('setColor'),
    colorHex: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  }),
  v.object({...commonFields, type: v.literal('setVolume'), volume: v.number()}),
  v.object({...commonFields, type: v.literal('logAsleep')}),
  v.object({...commonFields, type: v.literal('logAwake')}),
]);

/** States the intended result, never a toggle or a step. Swift and Kotlin write it as JSON. */
export type SurfaceCommand = v.InferOutput<typeof commandSchema>;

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
