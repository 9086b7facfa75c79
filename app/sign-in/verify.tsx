import { useLocalSearchParams } from 'expo-router';

import { ExpiredLinkScreen, VerifyLinkScreen } from '@/components/signIn/VerifyLinkScreen';
import { getSignInToken } from '@/domain/accountForms';

export default function VerifyLinkRoute() {
  const token = getSignInToken(useLocalSearchParams<{ token?: string; '#'?: string }>());
  return token ? <VerifyLinkScreen key={token} token={token} /> : <ExpiredLinkScreen />;
}
