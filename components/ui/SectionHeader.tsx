import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="overline" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 20, marginTop: spacing.xs },
  title: { flexShrink: 1 },
  // The touch target extends into the gaps above and below instead of enlarging the header.
  action: { marginVertical: -spacing.md, marginRight: -spacing.xs },
});
