import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatInTimeZone, getDeviceTimeZone } from '@/domain/time';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { User } from '@/services/api/schema';

import { AvatarButton } from './AvatarButton';
import { DisplayNameSheet } from './DisplayNameSheet';

export function IdentityCard({ user }: { user: User }) {
  const [isEditingName, setIsEditingName] = useState(false);
  const isLargeText = useIsLargeText();

  return (
    <>
      <HeroCard>
        <Row gap="lg" isWrapping={isLargeText}>
          <AvatarButton user={user} />
          <Column gap="xs" isFlexible style={isLargeText && styles.fullWidth}>
            <Text role="heading" variant="figure">
              {user.displayName}
            </Text>
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
            <Text variant="caption">
              Joined {formatInTimeZone(user.createdAt, getDeviceTimeZone(), 'MMMM yyyy')}
            </Text>
          </Column>
        </Row>
        <Button
          label="Edit name"
          icon="pencil-outline"
          variant="tinted"
          size="small"
          onPress={() => setIsEditingName(true)}
        />
      </HeroCard>
      <DisplayNameSheet
        isOpen={isEditingName}
        displayName={user.displayName}
        onClose={() => setIsEditingName(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
});
