import { Badge } from '@/components/ui/Badge';
import type { ConnectionStatus } from '@/services/realtime/RealtimeClient';

/** Says "Not live" while updates cannot arrive, so that nobody trusts an old order. */
export function LiveBadge({ connectionStatus = 'connected' }: { connectionStatus?: ConnectionStatus }) {
  return connectionStatus === 'disconnected' ? (
    <Badge label="Not live" icon="access-point-off" color="warning" />
  ) : (
    <Badge label="Live" icon="circle" color="danger" />
  );
}
