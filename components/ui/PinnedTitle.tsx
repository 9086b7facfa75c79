import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

interface PinnedTitleProps {
  title?: string;
  subtitle?: string;
}

const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };

/** The title and subtitle in the header row of a stack screen or a sheet. */
export function PinnedTitle({ title, subtitle }: PinnedTitleProps) {
  return (
    <Column gap="none" isFlexible>
      {title ? (
        <Text role="heading" variant="heading" {...textProps}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="secondary" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
