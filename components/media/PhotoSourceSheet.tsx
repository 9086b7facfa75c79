import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import {
  CameraPermissionError,
  type PhotoSource,
  type PickedPhoto,
  pickPhoto,
} from '@/services/media/pickPhoto';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  title: string;
  /** Asks the user to crop the photo to a square. */
  isSquare?: boolean;
  onPick: (photo: PickedPhoto) => void;
  /** Adds a "Remove photo" row. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Stays open behind the system picker, so that cancelling or a denied permission returns to the choice. */
export function PhotoSourceSheet({
  isOpen,
  title,
  isSquare,
  onPick,
  onRemove,
  onClose,
}: PhotoSourceSheetProps) {
  const [error, setError] = useState<unknown>(null);

  function choosePhoto(source: PhotoSource) {
    setError(null);
    pickPhoto(source, { isSquare }).then((photo) => {
      if (!photo) return;
      onClose();
      onPick(photo);
    }, setError);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onHidden={() => setError(null)}>
      {error !== null && <PickErrorBanner error={error} />}
      <ListRow
        isFlush
        title="Take a photo"
        leading={<IconTile icon="camera-outline" />}
        onPress={() => choosePhoto('camera')}
      />
      <ListRow
        isFlush
        title="Choose from library"
        leading={<IconTile icon="image-outline" color="info" />}
        onPress={() => choosePhoto('library')}
      />
      {onRemove && (
        <ListRow
          isFlush
          title="Remove photo"
          titleColor="danger"
          leading={<IconTile icon="trash-can-outline" color="danger" />}
          trailing={null}
          onPress={() => {
            onClose();
            onRemove();
          }}
        />
      )}
    </Sheet>
  );
}

function PickErrorBanner({ error }: { error: unknown }) {
  if (error instanceof CameraPermissionError) {
    return (
      <Banner message={error.message} action={{ label: 'Settings', onPress: () => void openSettings() }} />
    );
  }
  return <Banner color="danger" message="That photo couldn't be opened. Try another." />;
}
