import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { emailFormSchema } from '@/domain/accountForms';
import { useCloseSignIn, useRequestSignInLink } from '@/hooks/account/useSignIn';
import { getErrorMessage } from '@/services/api/ApiError';
import { useSessionStore } from '@/store/session';

export function EmailScreen() {
  const closeSignIn = useCloseSignIn();
  const requestLink = useRequestSignInLink();
  const isSessionExpired = useSessionStore(({ accountId, token }) => accountId !== null && token === null);
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submit = form.handleSubmit(({ email }) =>
    requestLink.mutate(email, {
      onSuccess: () => router.push({ pathname: '/sign-in/check-mail', params: { email } }),
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Screen
      backdrop={
        <View style={styles.backdrop}>
          <Contours origin="center" />
        </View>
      }
      header={<StackHeader variant="close" onBack={closeSignIn} />}
    >
      {isSessionExpired && (
        <Banner
          color="info"
          icon="clock-outline"
          message="Your session has ended. Sign in again; anything not sent yet is still on this phone."
        />
      )}
      <Column gap="xs" align="center" justify="center" style={styles.brand}>
        <Logo />
        <Text role="heading" variant="hero" style={styles.name}>
          Weighpoint
        </Text>
        <Text color="textSecondary" align="center">
          Conditions, catches and weigh-ins.
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label="Send me a sign-in link"
        icon="email-outline"
        isLoading={requestLink.isPending}
        onPress={() => void submit()}
      />
      <Text variant="secondary" align="center">
        No password. The link works for 15 minutes.
      </Text>
      <Column gap="none" justify="flex-end" style={styles.legal}>
        <Text variant="caption" align="center">
          New here? The same link creates your free account. By continuing you accept our terms.
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: '56%' },
  // The brand and the legal text give up their spare height when the keyboard opens.
  brand: { flexGrow: 3, paddingBottom: spacing.md },
  name: { marginTop: spacing.sm },
  legal: { flexGrow: 2 },
});
