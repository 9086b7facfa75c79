import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { displayNameFormSchema } from '@/domain/accountForms';
import { getErrorMessage } from '@/services/api/ApiError';

import { useUpdateUser } from './useProfile';

export function useDisplayNameForm(displayName: string, onSaved: () => void) {
  const form = useForm({ resolver: zodResolver(displayNameFormSchema), values: { displayName } });
  const updateUser = useUpdateUser();

  const submit = form.handleSubmit((values) =>
    updateUser.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => form.setError('displayName', { message: getErrorMessage(error) }),
    }),
  );
  return { control: form.control, isSaving: updateUser.isPending, save: () => void submit() };
}
