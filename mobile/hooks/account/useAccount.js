import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { deleteAccount, fetchDataExport, fetchDeletionStatus } from '../../services/api/account';
import { revokeAllSessions } from '../../services/api/auth';
import { useApiMutation } from '../useApiMutation';

export function useSignOutEverywhere() {
  const { endSession } = useSession();
  return useApiMutation({ request: revokeAllSessions, onSuccess: endSession });
}

/** Returns the mutation that fetches the user's data and opens a share sheet named `title`. */
export function useExportData() {
  const { fileSharer } = useServices();
  return useApiMutation({
    async request(client, { title }) {
      const data = await fetchDataExport(client);
      await fileSharer.shareFile({
        title,
        fileName: `naveta-${format(data.exportedAt, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

/** Returns the query for `{ balanceBani, blockers }`. It is never answered from a cache. */
export function useDeletionStatus() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['deletion'],
    queryFn: ({ signal }) => fetchDeletionStatus(apiClient, { signal }),
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useDeleteAccount({ onDeleted, onError }) {
  const { endSession } = useSession();
  return useApiMutation({
    request: deleteAccount,
    onError,
    async onSuccess() {
      await endSession();
      onDeleted();
    },
  });
}
