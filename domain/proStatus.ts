export type ProStatus = 'none' | 'active' | 'lapsed';

/** Trusts the server's last answer and not the phone's clock, so Pro holds offline across a renewal. */
export function getProStatus(user: { isPro: boolean; proUntil: string | null } | null): ProStatus {
  if (user?.isPro) return 'active';
  return user?.proUntil ? 'lapsed' : 'none';
}
