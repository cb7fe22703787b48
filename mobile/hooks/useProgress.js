import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { fetchProgress } from '../services/api/progress';

export function useProgress() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['progress'],
    queryFn: ({ signal }) => fetchProgress(apiClient, { signal }),
  });
}
