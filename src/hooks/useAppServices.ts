import { createContext, useContext } from 'react';
import type { AppServices } from '../services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesProvider ancestor.');
  return services;
}
