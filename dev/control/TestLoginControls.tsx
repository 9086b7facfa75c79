import { useMutation } from '@tanstack/react-query';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useSession } from '@/hooks/account/useSession';
import type { Session } from '@/services/api/schema';
import { endSession, startSession } from '@/store/session';

import { testLogins } from '../testLogins';
import { callDevRoute } from './devServer';

const logins = [
  { label: 'Guest', email: undefined },
  { label: 'Free', email: testLogins.free },
  { label: 'Pro', email: testLogins.pro },
  { label: 'New Pro', email: testLogins.newPro },
  { label: 'Lapsed Pro', email: testLogins.lapsed },
  { label: 'Host', email: testLogins.host },
];

export function TestLoginControls({ onSignedIn }: { onSignedIn: () => void }) {
  const { user } = useSession();
  const switchLogin = useMutation({
    async mutationFn(email: string | undefined) {
      if (email) startSession(await callDevRoute<Session>('/sessions', { email }));
      else endSession();
    },
    onSuccess: onSignedIn,
  });

  return (
    <Card isRaised title="Test logins" accessory={user?.email}>
      <Row isWrapping>
        {logins.map(({ label, email }) => (
          <Button
            key={label}
            label={label}
            size="small"
            variant={email === user?.email ? 'primary' : 'tinted'}
            onPress={() => switchLogin.mutate(email)}
          />
        ))}
      </Row>
      {switchLogin.error && <Banner color="danger" message={switchLogin.error.message} />}
    </Card>
  );
}
