import { useRef, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useShareResults, type SharedResults, type ShareFormat } from '@/hooks/tournaments/useShareResults';
import { getErrorMessage } from '@/services/api/ApiError';

export function ShareButton(results: SharedResults) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenFormat = useRef<ShareFormat>(null);
  const share = useShareResults(results);

  const chooseFormat = (format: ShareFormat) => {
    chosenFormat.current = format;
    setIsOpen(false);
  };

  // iOS cannot present its share sheet until ours is hidden.
  const shareChosenFormat = () => {
    if (!chosenFormat.current) return;
    share.mutate(chosenFormat.current, { onError: (error) => showToast(getErrorMessage(error), 'error') });
    chosenFormat.current = null;
  };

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
        onHidden={shareChosenFormat}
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
