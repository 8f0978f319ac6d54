export const ROUTES = {
  about: 'About',
  entryEditor: 'EntryEditor',
  fullScreen: 'FullScreen',
  legal: 'Legal',
  logTransfer: 'LogTransfer',
  paywall: 'Paywall',
  player: 'Player',
  settings: 'Settings',
  sleepLog: 'SleepLog',
  soothePreset: 'SoothePreset',
  sounds: 'Sounds',
} as const;

export type RouteName = (typeof ROUTES)[keyof typeof ROUTES];
