import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Icon } from '@/components/ui/Icon';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius } from '@/constants/theme';
import { useSetAvatar } from '@/hooks/account/useProfile';
import type { User } from '@/services/api/schema';
import type { PickedPhoto } from '@/services/media/pickPhoto';

export function AvatarButton({ user }: { user: User }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const setAvatar = useSetAvatar();

  const saveAvatar = (photo: PickedPhoto | null) =>
    setAvatar.mutate(photo, {
      onSuccess: () => showToast(photo ? 'Photo updated' : 'Photo removed'),
      onError: showErrorToast,
    });

  return (
    <View>
      <Touchable
        aria-label="Change photo"
        aria-busy={setAvatar.isPending}
        disabled={setAvatar.isPending}
        onPress={() => setIsChoosing(true)}
      >
        <AnglerAvatar angler={user} size={76} />
        <View style={styles.badge}>
          {setAvatar.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={15} color="onPrimary" />
          )}
        </View>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isChoosing}
        title="Profile photo"
        isSquare
        onPick={saveAvatar}
        onRemove={user.avatarUrl ? () => saveAvatar(null) : undefined}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
