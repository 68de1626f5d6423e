import type { Device } from '../types/device';
import { useAppServices } from './useAppServices';

export function useDevice(): Device {
  return useAppServices().device;
}
