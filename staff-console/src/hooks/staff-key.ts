import { getStaffKey, HttpError } from '@fitness/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { createApi } from '@/lib/api';
import { useSessionStore } from '@/stores/session';

export function useSignInMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (key: string) => {
      // Anything else cannot be sent in a header.
      if (!/^[!-~]+$/.test(key)) throw new HttpError('unauthorized');
      const { name, role } = await createApi(() => key)(getStaffKey);
      useSessionStore.setState({ key, name, role });
    },
  });
}
