import { Badge } from '@/components/ui/Badge';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { SyncStatus } from '@/services/sync/queuedWrite';

export function SyncStatusBadge({ status }: { status: SyncStatus }) {
  switch (status) {
    case 'synced':
      return null;
    case 'pending':
      return <Badge icon="cloud-upload-outline" color="warning" label="Waiting to sync" />;
    case 'refused':
      return <Badge icon="alert-circle-outline" color="danger" label="Not synced" />;
  }
}

/** Renders nothing once every write of the record is acknowledged. */
export function SyncBadge({ recordId }: { recordId: string }) {
  return <SyncStatusBadge status={useSyncStatus(recordId)} />;
}
