import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useExportLogbook } from '@/hooks/logbook/useExportLogbook';
import { getErrorMessage } from '@/services/api/ApiError';

const showError = (error: Error) => showToast(getErrorMessage(error), 'error');

export function ExportLogbookButton() {
  const exportLogbook = useExportLogbook();
  return (
    <Button
      label="Export logbook as CSV"
      icon="tray-arrow-up"
      variant="secondary"
      isLoading={exportLogbook.isPending}
      onPress={() => exportLogbook.mutate(undefined, { onError: showError })}
    />
  );
}
