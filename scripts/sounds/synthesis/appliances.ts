import {createTremolo} from '../dsp/envelopes';
import {
  createFirstOrderLowPass,
  createHighPass,
  createLowPass,
  createResonance,
} from '../dsp/filters';
import {createNoise, NOISE_LOOP_SECONDS} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {
  applyEnvelope,
  createSignal,
  mixSignals,
  toGain,
  type Signal,
} from '../dsp/signal';

/** The loop must hold a whole number of cycles of `fundamentalHz` and of `driftRateHz`. */
type Motor = {
  fundamentalHz: number;
  driftHz: number;
  driftRateHz: number;
  /** The RMS level of each harmonic, by harmonic number. */
  harmonicLevelsDb: Record<number, number>;
};

function synthesizeMotor(random: Random, motor: Motor): Signal {
  const {fundamentalHz, driftHz, driftRateHz, harmonicLevelsDb} = motor;
  const phases = createSignal(
    NOISE_LOOP_SECONDS,
    time =>
      2 * Math.PI * fundamentalHz * time -
      (driftHz / driftRateHz) * Math.cos(2 * Math.PI * driftRateHz * time),
  );
  return mixSignals(
    Object.entries(harmonicLevelsDb).map(([harmonic, levelDb]) => {
      const amplitude = Math.SQRT2 * toGain(levelDb);
      const phaseOffset = random(0, 2 * Math.PI);
      // Harmonics at a constant level would sound like an organ.
      const flutter = createNoise(random, -15, [createLowPass(14)]);
      return phases.map(
        (phase, index) =>
          amplitude *
          (1 + flutter[index]!) *
          Math.sin(Number(harmonic) * phase + phaseOffset),
      );
    }),
  );
}

export function synthesizeFan(random: Random): Signal {
  const rotationHz = 17;
  const bladePassHz = 5 * rotationHz;
  const air = createNoise(random, 0, [
    createHighPass(70),
    createResonance(420, 1.2, 4),
    createResonance(1100, 2, 3),
    createFirstOrderLowPass(450),
    createLowPass(3800),
  ]);
  const getRotationGain = createTremolo(rotationHz, 0.12);
  const getBladeGain = createTremolo(bladePassHz, 0.2);
  return mixSignals([
    applyEnvelope(air, time => getRotationGain(time) * getBladeGain(time)),
    synthesizeMotor(random, {
      fundamentalHz: bladePassHz,
      driftHz: 0.15,
      driftRateHz: 3 / NOISE_LOOP_SECONDS,
      harmonicLevelsDb: {1: -6, 2: -8, 3: -11, 4: -11, 5: -15, 6: -17},
    }),
  ]);
}

export function synthesizeHairDryer(random: Random): Signal {
  return mixSignals([
    createNoise(random, 0, [
      createHighPass(170),
      createResonance(720, 1.3, 7),
      createResonance(1900, 2.5, 5),
      createResonance(3700, 3, 3),
      createFirstOrderLowPass(1500),
      createLowPass(6500),
    ]),
    synthesizeMotor(random, {
      fundamentalHz: 205,
      driftHz: 0.4,
      driftRateHz: 5 / NOISE_LOOP_SECONDS,
      harmonicLevelsDb: {1: -11, 2: -13, 3: -16, 5: -22, 7: -17, 14: -27},
    }),
  ]);
}

/** Each stroke over the carpet loads the motor, which shifts its pitch and level. */
export function synthesizeVacuum(random: Random): Signal {
  const strokeRateHz = 7 / NOISE_LOOP_SECONDS;
  const air = createNoise(random, 0, [
    createHighPass(80),
    createResonance(140, 2, 8),
    createResonance(390, 3, 6),
    createResonance(880, 3, 7),
    createLowPass(1400),
    createFirstOrderLowPass(1800),
  ]);
  const motor = synthesizeMotor(random, {
    fundamentalHz: 160,
    driftHz: 2,
    driftRateHz: strokeRateHz,
    harmonicLevelsDb: {1: -9, 2: -8, 3: -14, 4: -11, 6: -15, 8: -14, 12: -25},
  });
  const mix = mixSignals([
    applyEnvelope(air, createTremolo(strokeRateHz, -0.16)),
    motor,
  ]);
  return applyEnvelope(mix, createTremolo(2 / NOISE_LOOP_SECONDS, 0.07));
}
