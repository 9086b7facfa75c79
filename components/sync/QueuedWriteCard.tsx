import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useWriteQueue } from '@/hooks/sync/useWriteQueue';
import type { QueuedWrite } from '@/services/sync/queuedWrite';
import { describeWrite, findWriteDefinition } from '@/services/sync/writeDefinitions';

import { SyncStatusBadge } from './SyncBadge';

interface QueuedWriteCardProps {
  write: QueuedWrite;
  /** Whether the write waits for another that was refused. */
  isBlocked: boolean;
  onDiscard: () => void;
}

export function QueuedWriteCard({ write, isBlocked, onDiscard }: QueuedWriteCardProps) {
  const queue = useWriteQueue();
  const { title, subtitle } = describeWrite(write);
  const fixRoute = findWriteDefinition(write.kind)?.getFixRoute?.(write.payload);
  const isRefused = write.refusal !== null;

  return (
    <Card aria-label={title} outlineColor={isRefused ? 'danger' : undefined}>
      <ListRow
        isFlush
        title={title}
        subtitle={subtitle}
        leading={
          isRefused ? (
            <IconTile icon="cloud-alert-outline" color="danger" />
          ) : (
            <IconTile icon="cloud-upload-outline" color="warning" />
          )
        }
        action={
          <IconButton
            icon="trash-can-outline"
            label={`Discard ${title}`}
            variant="plain"
            onPress={onDiscard}
          />
        }
      />
      {!isRefused && (
        <Row>
          {isBlocked ? (
            <Badge icon="link-variant" label="Waiting on a change that couldn't sync" />
          ) : (
            <SyncStatusBadge status="pending" />
          )}
        </Row>
      )}
      {write.refusal !== null && (
        <>
          <Banner color="danger" message={write.refusal} />
          <Row>
            <Button
              isFlexible
              size="small"
              variant="secondary"
              label="Retry"
              onPress={() => void queue.retry(write)}
            />
            {fixRoute && <Button isFlexible size="small" label="Fix" onPress={() => router.push(fixRoute)} />}
          </Row>
        </>
      )}
    </Card>
  );
}
