import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { radius } from '@/constants/theme';
import type { DraftPhotos } from '@/hooks/tripLogger/useDraftPhotos';
import type { PickedPhoto } from '@/services/media/pickPhoto';
import type { CatchForm, TripForm } from '@/services/tripLogger/tripFormSchema';

export function CatchPhotoField({ index, photos }: { index: number; photos: DraftPhotos }) {
  const { field } = useController<TripForm, `catches.${number}.photo`>({ name: `catches.${index}.photo` });
  const [isOpen, setIsOpen] = useState(false);
  const photo = field.value;

  const replacePhoto = (newPhoto: CatchForm['photo']) => {
    photos.discardPhoto(photo);
    field.onChange(newPhoto);
  };
  const addPhoto = (pickedPhoto: PickedPhoto) => {
    photos
      .savePhoto(pickedPhoto)
      .then(replacePhoto, () => showToast("The photo couldn't be saved. Free up some space.", 'error'));
  };

  return (
    <>
      {photo && <Photo url={photo.url} accessibilityLabel="Catch photo" style={styles.photo} />}
      <Button
        label={photo ? 'Change photo' : 'Add photo'}
        icon="camera-outline"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isOpen}
        title="Catch photo"
        onPick={addPhoto}
        onRemove={photo ? () => replacePhoto(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.control },
});
