import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { callDevRoute } from './devServer';

const POLL_INTERVAL_MS = 1000;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function LastMailControls({ onLinkOpened }: { onLinkOpened: () => void }) {
  const { data: mail, error } = useQuery({
    queryKey: ['lastMail'],
    queryFn: () => callDevRoute<Mail | null>('/mail'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const token = mail && /#token=(\w+)/.exec(mail.text)?.[1];

  return (
    <Card isRaised title="Last mail" accessory={mail?.to}>
      <Text variant="secondary" selectable>
        {mail?.text.trim() ?? error?.message ?? 'No mail yet. Ask for a sign-in link and it arrives here.'}
      </Text>
      {token && (
        <Button
          label="Open the sign-in link"
          size="small"
          onPress={() => {
            onLinkOpened();
            router.navigate(`/sign-in/verify#token=${token}`);
          }}
        />
      )}
    </Card>
  );
}
