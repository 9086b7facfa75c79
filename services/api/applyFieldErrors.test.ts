import { createFormControl } from 'react-hook-form';

import { ApiError } from './ApiError';
import { applyFieldErrors } from './applyFieldErrors';

const createForm = () => createFormControl({ defaultValues: { name: '' } });

const createError = (field: string) =>
  new ApiError({
    status: 422,
    code: 'invalid',
    detail: 'Check the form.',
    errors: [{ field, message: 'Too long.' }],
  });

test('puts a field error on the field of the same name', () => {
  const form = createForm();

  applyFieldErrors(createError('name'), form);

  expect(form.getFieldState('name').error?.message).toBe('Too long.');
});

test('returns false when the form has no such field', () => {
  expect(applyFieldErrors(createError('waterId'), createForm())).toBe(false);
});
