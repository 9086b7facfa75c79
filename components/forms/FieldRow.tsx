import { Children, type ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Puts `isFlexible` fields side by side, or one under the other when large text would clip their values. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <Row align="flex-start">{children}</Row>;
  return (
    <Column>
      {Children.map(children, (field) => (
        <Row>{field}</Row>
      ))}
    </Column>
  );
}
