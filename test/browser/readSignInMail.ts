import { expect } from '@playwright/test';

import { apiUrl } from './environment';

interface Mail {
  text: string;
  html: string;
}

async function fetchLastMail(email: string) {
  const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`);
  return (await response.json()) as Mail | null;
}

/** Waits until the SMTP fake has a sign-in mail for `email`. */
export async function readSignInMail(email: string) {
  await expect.poll(() => fetchLastMail(email)).not.toBeNull();
  const { text = '', html = '' } = (await fetchLastMail(email)) ?? {};
  const link = new URL(/^http\S+/m.exec(text)?.[0] ?? '');

  return {
    html,
    link: link.href,
    /** The route that a phone opens for the link. */
    appPath: link.pathname + link.hash,
    code: /^\d{8}/m.exec(text)?.[0] ?? '',
  };
}
