import { DisplayNameField } from '@/components/account/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useDisplayNameForm } from '@/hooks/account/useDisplayNameForm';

interface DisplayNameSheetProps {
  isOpen: boolean;
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ isOpen, displayName, onClose }: DisplayNameSheetProps) {
  const form = useDisplayNameForm(displayName, () => {
    onClose();
    showToast('Name saved');
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Edit name"
      subtitle="Shown on scoreboards and shared catches"
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.save} />}
      onClose={onClose}
    >
      <DisplayNameField form={form} />
    </Sheet>
  );
}
