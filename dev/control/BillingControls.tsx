import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/account/useSession';

import {
  type FakeOutcome,
  lapseInStore,
  purchaseInStore,
  useFakeBillingStore,
} from '../adapters/fakeBilling';

const outcomeOptions: { value: FakeOutcome; label: string }[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
  { value: 'fail', label: 'Fail' },
];

const storeActions = [
  { label: 'Buy elsewhere', run: purchaseInStore, result: 'Bought. Restore purchase will find it.' },
  { label: 'End Pro now', run: lapseInStore, result: 'The subscription has ended.' },
];

export function BillingControls() {
  const { isSignedIn } = useSession();
  const outcome = useFakeBillingStore((state) => state.outcome);
  const storeAction = useMutation({
    async mutationFn({ run, result }: (typeof storeActions)[number]) {
      await run();
      return result;
    },
  });
  const status = storeAction.error?.message ?? storeAction.data;

  return (
    <Card isRaised title="Store" accessory="Next purchase">
      <SegmentedControl
        label="Next purchase"
        options={outcomeOptions}
        value={outcome}
        onChange={(value) => useFakeBillingStore.setState({ outcome: value })}
      />
      <Row>
        {storeActions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant="tinted"
            size="small"
            isFlexible
            isDisabled={!isSignedIn}
            onPress={() => storeAction.mutate(action)}
          />
        ))}
      </Row>
      {status && <Text variant="secondary">{status}</Text>}
    </Card>
  );
}
