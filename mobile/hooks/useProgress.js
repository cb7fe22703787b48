import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { fetchProgress } from '../services/api/progress';
import { PROGRESS_KEY } from '../services/queryKeys';

export function useProgress() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: ({ signal }) => fetchProgress(apiClient, { signal }),
  });
}
