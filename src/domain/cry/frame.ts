export const SAMPLE_RATE_HZ = 16_000;

/** A frame is one second of microphone input. */
export const FRAME_LENGTH = 16_000;

/** Each frame is analysed in hops of 20 ms. */
export const HOPS_PER_FRAME = 50;
