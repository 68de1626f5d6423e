import type { HttpClient } from '../services/httpClient';
import { useAppServices } from './useAppServices';

export function useApi(): HttpClient {
  return useAppServices().api;
}
