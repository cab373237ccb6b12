import { api } from '../api/client';
import { useApiQuery } from '../query/hooks';

export function useHome() {
  return useApiQuery(['home'], () => api.home.getHome());
}
