import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './ApiError';

/**
 * Shows a 422 response's errors beside the form fields of the same name.
 * Returns false when no field matched, so that the caller shows the error another way.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  if (!(error instanceof ApiError)) return false;

  const matchingErrors = error.fieldErrors
    .map(({ field, message }) => ({ name: field as Path<Values>, message }))
    .filter(({ name }) => form.getValues(name) !== undefined);
  matchingErrors.forEach(({ name, message }, index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return matchingErrors.length > 0;
}
