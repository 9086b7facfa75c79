import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface MessageHeroProps {
  artwork: ReactNode;
  title: string;
  children: ReactNode;
  /** Centers the hero in the free height, on a screen that has nothing below it. */
  isCentered?: boolean;
}

/** The artwork, title and explanation that open a full-screen step or message. */
export function MessageHero({ artwork, title, children, isCentered }: MessageHeroProps) {
  return (
    <Column gap="lg" align="center" style={[styles.hero, isCentered && styles.centered]}>
      {artwork}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {children}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  text: { alignSelf: 'stretch' },
});
