import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import type { Receipt, User } from '@/services/api/schema';
import { setSessionUser } from '@/store/session';

/** Returns a function that has the server verify a receipt, and updates the session with the result. */
export function useSubmitReceipt(): (receipt: Receipt) => Promise<User> {
  const api = useApi();

  return async (receipt) => {
    const user = await unwrapResponse(api.POST('/billing/receipts', { body: receipt }));
    setSessionUser(user);
    return user;
  };
}
