import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';

interface DraftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DraftStatus({ isFailing }: { isFailing: boolean }) {
  if (isFailing) return <Banner message="The draft couldn't be saved. Free up some space on this phone." />;
  return (
    <Row gap="xs" justify="center">
      <Icon name="check" size={14} color="textMuted" />
      <Text variant="caption">Draft saved on this phone</Text>
    </Row>
  );
}

export function LeaveLoggerSheet({
  isOpen,
  onClose,
  onKeep,
  onDiscard,
}: DraftSheetProps & { onKeep: () => void }) {
  const { closeAndRun, onHidden } = useActionAfterSheet(onClose);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
      title="Finish this later?"
      footer={
        <>
          <Button label="Keep draft" onPress={() => closeAndRun(onKeep)} />
          <Button label="Discard draft" variant="danger" onPress={() => closeAndRun(onDiscard)} />
        </>
      }
    >
      <Text color="textSecondary">A draft stays on this phone, ready for your next fish.</Text>
    </Sheet>
  );
}

export function DiscardDraftSheet({ isOpen, onClose, onDiscard }: DraftSheetProps) {
  const { closeAndRun, onHidden } = useActionAfterSheet(onClose);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
      title="Start over?"
      message="Everything in this draft is lost, including its photos."
      confirmLabel="Discard draft"
      isDestructive
      onConfirm={() => closeAndRun(onDiscard)}
    />
  );
}
