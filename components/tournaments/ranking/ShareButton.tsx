import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/components/ui/Toast';
import { useShareResults, type SharedResults, type ShareFormat } from '@/hooks/tournaments/useShareResults';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';

export function ShareButton(results: SharedResults) {
  const [isOpen, setIsOpen] = useState(false);
  const share = useShareResults(results);
  const { closeAndRun, onHidden } = useActionAfterSheet(() => setIsOpen(false));

  const chooseFormat = (format: ShareFormat) =>
    closeAndRun(() => share.mutate(format, { onError: showErrorToast }));

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share"
        isDisabled={share.isPending}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onHidden={onHidden}
        title="Share"
        subtitle={results.name}
      >
        <ListRow
          isFlush
          title="Share the live link"
          subtitle="Opens on any phone or TV. No app needed."
          leading={<IconTile icon="link-variant" />}
          onPress={() => chooseFormat('link')}
        />
        <ListRow
          isFlush
          title="Export a spreadsheet"
          subtitle="A CSV file for Excel or Google Sheets"
          leading={<IconTile icon="file-table-outline" color="info" />}
          onPress={() => chooseFormat('csv')}
        />
      </Sheet>
    </>
  );
}
