import { Redirect, useLocalSearchParams } from 'expo-router';

import { CheckMailScreen } from '@/components/signIn/CheckMailScreen';

export default function CheckMailRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CheckMailScreen email={email} /> : <Redirect href="/sign-in" />;
}
