import type { Services } from '@stickleaf/types';
import { createContext, use } from 'react';
import type { Journal } from './journal/journal';

/** The entry's services, and the journal opened from them. */
export interface AppServices extends Services {
  journal: Journal;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it');
  return services;
}
