import type { Services } from '@stickleaf/types';
import { createContext, use } from 'react';
import type { HolidayCalendar } from './holidays/create-holiday-calendar';
import type { Journal } from './journal/journal';

/** The entry's services, and what start-up opens from them. Here `analytics` obeys the toggle. */
export interface AppServices extends Services {
  journal: Journal;
  holidays: HolidayCalendar;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it');
  return services;
}
