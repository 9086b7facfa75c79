import { useWatch } from 'react-hook-form';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { MessageHero } from '@/components/account/MessageHero';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { useDisplayNameForm } from '@/hooks/account/useDisplayNameForm';
import { useCloseSignIn } from '@/hooks/account/useSignIn';
import { useAndroidBack } from '@/hooks/useAndroidBack';

const ARTWORK_SIZE = 72;

/** Asks a new user for a name. Closing it keeps the name that the server generated. */
export function NameScreen() {
  const closeSignIn = useCloseSignIn();
  useAndroidBack(closeSignIn);
  const form = useDisplayNameForm('', closeSignIn);
  const typedName = useWatch({ control: form.control, name: 'displayName' }).trim();
  const artwork = typedName ? (
    <Avatar name={typedName} size={ARTWORK_SIZE} />
  ) : (
    <IconTile icon="account-outline" size={ARTWORK_SIZE} isRound />
  );

  return (
    <Screen
      backdrop={<Contours />}
      header={<StackHeader variant="close" onBack={closeSignIn} />}
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={form.save} />}
    >
      <MessageHero artwork={artwork} title="Choose your name">
        Other anglers see it on scoreboards and catches, never your e-mail.
      </MessageHero>
      <DisplayNameField form={form} />
    </Screen>
  );
}
