import fc from 'fast-check';
import {flushPromises} from '../support/clock';
import {checkInvariants} from './invariants';
import {passTime, type Model, type System} from './model';

/** Long enough for a ramp down, a ramp up and a change of rate. */
const RAMP_MS = 500;

type ApplyEvent<Value> = (
  model: Model,
  system: System,
  value: Value,
) => unknown;

/** Playback that went idle, for whatever reason, needs a new request. */
function updateModel(model: Model, {app}: System) {
  model.maxVolume = Math.max(
    model.maxVolume,
    app.store.getState().settings.volume,
  );
  if (app.getStatus() === 'idle') {
    model.request = 'off';
  }
}

/** A deadline that passes meanwhile starts another ramp. */
async function waitForRamp(model: Model, {app}: System) {
  let previousPlayback;
  do {
    previousPlayback = app.store.getState().playback;
    await passTime(model, app, RAMP_MS);
  } while (app.store.getState().playback !== previousPlayback);
}

async function checkAfterRamp(model: Model, system: System) {
  await waitForRamp(model, system);
  checkInvariants(model, system.app);
  system.app.audioPlayer.audibleGains = [];
  model.maxVolume = 0;
  updateModel(model, system);
}

/** One event in four skips the check, so that the next one arrives during a ramp. */
export function defineEvent<Value>(
  name: string,
  valueArbitrary: fc.Arbitrary<Value>,
  applyEvent: ApplyEvent<Value>,
): fc.Arbitrary<fc.AsyncCommand<Model, System>> {
  return fc
    .tuple(valueArbitrary, fc.constantFrom(true, true, true, false))
    .map(([value, isChecked]) => ({
      check: () => true,
      toString: () =>
        `${name}(${fc.stringify(value)})${isChecked ? '' : ' unchecked'}`,
      async run(model, system) {
        await applyEvent(model, system, value);
        await flushPromises();
        updateModel(model, system);
        if (isChecked) {
          await checkAfterRamp(model, system);
        }
      },
    }));
}
