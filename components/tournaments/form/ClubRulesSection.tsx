import { useState, type ReactNode } from 'react';

import { TrailingIcon } from '@/components/tournaments/TrailingIcon';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';

interface ClubRulesSectionProps {
  summary: string;
  /** Holds the section open, so that the error can be seen. */
  hasErrors: boolean;
  children: ReactNode;
}

/** The one entry behind which every club option sits, so that other hosts see no extra field. */
export function ClubRulesSection({ summary, hasErrors, children }: ClubRulesSectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (hasErrors && !isOpen) setIsOpen(true);

  return (
    <Card>
      <ListRow
        isFlush
        title="Club rules"
        subtitle={summary}
        leading={<IconTile icon="gavel" color="info" />}
        trailing={<TrailingIcon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <Divider />
          {children}
        </>
      )}
    </Card>
  );
}
