import { useQueryClient } from '@tanstack/react-query';
import { updateCurrentUser } from '../../services/api/currentUser';
import { useApiMutation } from '../useApiMutation';
import { CURRENT_USER_KEY } from '../../services/queryKeys';

/** Returns the mutation for `PATCH /me`. Its response replaces the session's user. */
export function useUpdateUser() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: updateCurrentUser,
    // Updates run in series, so an older response cannot overwrite a newer one.
    scope: { id: 'currentUser' },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY, exact: true });
      queryClient.setQueryData(CURRENT_USER_KEY, user);
    },
  });
}
