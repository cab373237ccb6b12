import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../api/client';
import { useApiQuery } from '../query/hooks';
import { useDebouncedValue } from './time';

export function useCitySearch(text) {
  const search = useDebouncedValue(text.trim());
  return useApiQuery(['cities', search], () => api.cities.searchCities({ search }), {
    staleTime: 'static',
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}
