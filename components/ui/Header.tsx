import type { ReactNode } from 'react';

import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompact } from '@/hooks/useIsCompact';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PinnedTitle } from './PinnedTitle';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const isCompact = useIsCompact();
  return (
    <Row>
      <Column gap="none" isFlexible>
        <Text role="heading" variant={isCompact ? 'figure' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

interface StackHeaderProps extends Partial<TabHeaderProps> {
  /** `close` is for modal screens. */
  variant?: 'back' | 'close';
  /** Replaces the default, which leaves the screen. */
  onBack?: () => void;
}

export function StackHeader({ title, subtitle, actions, variant = 'back', onBack }: StackHeaderProps) {
  const goBack = useGoBack();
  const isClose = variant === 'close';
  return (
    <Row gap="md">
      <IconButton
        icon={isClose ? 'close' : 'chevron-left'}
        label={isClose ? 'Close' : 'Back'}
        onPress={onBack ?? goBack}
      />
      <PinnedTitle title={title} subtitle={subtitle} />
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}
