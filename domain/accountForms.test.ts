import { displayNameFormSchema, emailFormSchema, getSignInToken, normalizeSignInCode } from './accountForms';

test('an address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Dana@Example.com ' })).toEqual({ email: 'dana@example.com' });
});

test.each([
  ['A', false],
  [' A ', false],
  ['Al', true],
  ['a'.repeat(30), true],
  ['a'.repeat(31), false],
])('the name "%s" is valid: %s', (displayName, expected) => {
  expect(displayNameFormSchema.safeParse({ displayName }).success).toBe(expected);
});

test.each(['1234 5678', 'Code: 1234-5678.', '123456789'])('"%s" becomes an 8-digit code', (text) => {
  expect(normalizeSignInCode(text)).toBe('12345678');
});

test.each([
  [{ '#': 'token=ABC' }, 'ABC'],
  [{ token: 'ABC' }, 'ABC'],
  [{}, null],
])('the token of %j is %s', (params, expected) => {
  expect(getSignInToken(params)).toBe(expected);
});
