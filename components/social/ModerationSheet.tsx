import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useSetBlocked } from '@/hooks/social/useModeration';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Angler } from '@/services/api/schema';

import { ReportForm } from './ReportForm';

/** A post, or an angler alone. */
export interface ModerationTarget {
  angler: Angler;
  /** The id of the catch. */
  id?: string;
}

interface ModerationSheetProps {
  target: ModerationTarget;
  isOpen: boolean;
  onClose: () => void;
  onHidden: () => void;
  onBlocked?: () => void;
}

export function ModerationSheet({ target, onBlocked, ...sheetProps }: ModerationSheetProps) {
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const setBlocked = useSetBlocked();
  const { angler, id: catchId } = target;
  const titles = {
    menu: angler.displayName,
    report: catchId ? 'Report this catch' : 'Report this angler',
    block: `Block ${angler.displayName}?`,
  };

  const handleBlocked = () => {
    sheetProps.onClose();
    showToast(`${angler.displayName} is blocked`, 'success');
    onBlocked?.();
  };

  return (
    <Sheet {...sheetProps} title={titles[step]}>
      {step === 'menu' && (
        <>
          <ListRow
            isFlush
            leading={<IconTile icon="flag-outline" color="warning" />}
            title={titles.report}
            subtitle="They won't know who reported it"
            onPress={() => setStep('report')}
          />
          <ListRow
            isFlush
            leading={<IconTile icon="account-cancel-outline" color="danger" />}
            title="Block this angler"
            subtitle="Hide your catches from each other"
            onPress={() => setStep('block')}
          />
        </>
      )}
      {step === 'report' && <ReportForm anglerId={angler.id} catchId={catchId} onSent={sheetProps.onClose} />}
      {step === 'block' && (
        <>
          <Text color="textSecondary">
            You will stop following each other, and neither of you will see the other in the feed or in
            search. You can unblock them under Anglers.
          </Text>
          {setBlocked.error && <Banner color="danger" message={getErrorMessage(setBlocked.error)} />}
          <Button
            label="Block"
            variant="danger"
            isLoading={setBlocked.isPending}
            onPress={() =>
              setBlocked.mutate({ id: angler.id, isBlocked: true }, { onSuccess: handleBlocked })
            }
          />
          <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
        </>
      )}
    </Sheet>
  );
}
