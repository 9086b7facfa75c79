/** The accounts that server/dev/seed/account.go creates. */
export const testLogins = {
  free: 'free@weighpoint.example',
  pro: 'pro@weighpoint.example',
  newPro: 'new-pro@weighpoint.example',
  lapsed: 'lapsed@weighpoint.example',
  host: 'host@weighpoint.example',
};
