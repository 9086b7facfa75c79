import { useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { InlineConfirmation } from '@/components/ui/InlineConfirmation';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useSetBlocked } from '@/hooks/social/useModeration';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { useLastValue } from '@/hooks/useLastValue';
import type { Angler } from '@/services/api/schema';

import { ReportForm } from './ReportForm';

/** A post, or an angler alone. */
export interface ModerationTarget {
  angler: Angler;
  /** The id of the catch. */
  id?: string;
}

interface ModerationSheetProps {
  /** The sheet is open while this is not null. */
  target: ModerationTarget | null;
  onClose: () => void;
  /** Called once the sheet is off screen. */
  onBlocked?: () => void;
}

export function ModerationSheet({ target, onClose, onBlocked }: ModerationSheetProps) {
  const shownTarget = useLastValue(target);
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const { closeAndRun, onHidden } = useActionAfterSheet(onClose);
  const setBlocked = useSetBlocked();
  if (!shownTarget) return null;

  const { angler, id: catchId } = shownTarget;
  const titles = {
    menu: angler.displayName,
    report: catchId ? 'Report this catch' : 'Report this angler',
    block: `Block ${angler.displayName}?`,
  };

  const handleBlocked = () => {
    showToast(`${angler.displayName} is blocked`, 'success');
    closeAndRun(() => onBlocked?.());
  };
  const handleHidden = () => {
    setStep('menu');
    setBlocked.reset();
    onHidden();
  };

  return (
    <Sheet isOpen={target !== null} onClose={onClose} onHidden={handleHidden} title={titles[step]}>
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
      {step === 'report' && <ReportForm anglerId={angler.id} catchId={catchId} onSent={onClose} />}
      {step === 'block' && (
        <InlineConfirmation
          message="You will stop following each other, and neither of you will see the other in the feed or in search. You can unblock them under Anglers."
          confirmLabel="Block"
          isLoading={setBlocked.isPending}
          error={setBlocked.error}
          onConfirm={() =>
            setBlocked.mutate({ id: angler.id, isBlocked: true }, { onSuccess: handleBlocked })
          }
          onCancel={() => setStep('menu')}
        />
      )}
    </Sheet>
  );
}
