import * as z from 'zod/mini';

export const SIGN_IN_CODE_LENGTH = 8;

const EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com.';

export const emailFormSchema = z.object({
  email: z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.email(EMAIL_MESSAGE)),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .check(
      z.trim(),
      z.minLength(2, 'Use at least 2 characters.'),
      z.maxLength(30, 'Use at most 30 characters.'),
    ),
});

/** Keeps only the digits, so that a code pasted with spaces or surrounding text still works. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** A mailed link has the token in its fragment; the landing page passes it on as a query parameter. */
export function getSignInToken(params: { token?: string; '#'?: string }): string | null {
  return params.token ?? new URLSearchParams(params['#']).get('token');
}
