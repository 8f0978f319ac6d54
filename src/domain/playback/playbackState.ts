export type PlaybackStatus =
  'idle' | 'playing' | 'paused' | 'fading' | 'soothing';
