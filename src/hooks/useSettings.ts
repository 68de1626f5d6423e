import type { AppSettings } from '../types/settings';
import { useAppServices } from './useAppServices';

export function useSettings(): AppSettings {
  return useAppServices().settings;
}
