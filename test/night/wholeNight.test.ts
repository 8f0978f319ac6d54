import fc from 'fast-check';
import {HOUR_MS} from '../../src/constants/time';
import {installFakeClock, NOW_MS} from '../support/clock';
import {startApp} from '../support/startApp';
import {createModel} from './model';
import {PARENT_EVENTS} from './parentEvents';
import {SYSTEM_EVENTS} from './systemEvents';

const NIGHT_COUNT = Number(process.env.NIGHT_COUNT ?? 50);
const NIGHT_SEED = Number(process.env.NIGHT_SEED ?? 1);

async function startNight() {
  installFakeClock(NOW_MS);
  const app = await startApp({
    settings: {cryDetection: true, followHeart: true},
  });
  return {model: createModel(), real: {app}};
}

it(
  'holds every invariant through whole nights',
  async () => {
    const nightArbitrary = fc.commands([...PARENT_EVENTS, ...SYSTEM_EVENTS], {
      maxCommands: 150,
      size: 'max',
    });

    const result = await fc.check(
      fc.asyncProperty(nightArbitrary, events =>
        fc.asyncModelRun(startNight, events),
      ),
      {numRuns: NIGHT_COUNT, seed: NIGHT_SEED, includeErrorInReport: true},
    );

    expect(fc.defaultReportMessage(result)).toBeUndefined();
  },
  HOUR_MS,
);
