import {createContext, use, type ComponentType} from 'react';
import type {Services} from '../services/Services';
import type {DateTimePickerProps} from '../types/dateTimePicker';

/** What the entry point hands to the screens. */
export type AppPlatform = {
  services: Services;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform must be called inside PlatformContext');
  }
  return platform;
}
