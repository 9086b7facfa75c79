import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/Toast';
import { useExportLogbook } from '@/hooks/logbook/useExportLogbook';

export function ExportLogbookButton() {
  const exportLogbook = useExportLogbook();
  return (
    <Button
      label="Export logbook as CSV"
      icon="tray-arrow-up"
      variant="secondary"
      isLoading={exportLogbook.isPending}
      onPress={() => exportLogbook.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
