import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { fetchPublicSettings } from '../services/api/system';

/** Returns the query for `GET /settings`, which needs no session. */
export function usePublicSettings() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['settings'],
    queryFn: ({ signal }) => fetchPublicSettings(apiClient, { signal }),
  });
}
