import { FormTextField } from '@/components/ui/FormTextField';
import type { useDisplayNameForm } from '@/hooks/account/useDisplayNameForm';

export function DisplayNameField({ form }: { form: ReturnType<typeof useDisplayNameForm> }) {
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label="Public name"
      hint="2 to 30 characters. A nickname is fine."
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.save}
    />
  );
}
