import { BoatNumber } from '@/components/tournaments/BoatNumber';
import { TrailingIcon } from '@/components/tournaments/TrailingIcon';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/numbers';
import { describeCatch } from '@/domain/tournament/labels';
import type { Tally } from '@/domain/tournament/unofficialOrder';
import { formatWeightFigure, type WeightUnit } from '@/domain/weight';
import type { SyncStatus } from '@/services/sync/queuedWrite';

const SYNC_LABELS = { synced: null, pending: 'not sent yet', refused: 'a change was refused' };

interface TeamRowProps {
  tally: Tally;
  unit: WeightUnit;
  syncStatus: SyncStatus;
  onPress: () => void;
}

export function TeamRow({ tally, unit, syncStatus, onPress }: TeamRowProps) {
  const { entrant, status, totalLb } = tally;
  return (
    <ListRow
      title={entrant.teamName}
      subtitle={joinDetails(describeCatch(tally, unit), entrant.isGuest && 'guest', SYNC_LABELS[syncStatus])}
      leading={<BoatNumber value={entrant.boatNumber} isWeighed={status !== 'pending'} />}
      trailing={
        <Row>
          {syncStatus === 'pending' && <Icon name="cloud-upload-outline" color="warning" />}
          {syncStatus === 'refused' && <Icon name="alert-circle-outline" color="danger" />}
          {totalLb > 0 ? (
            <Text weight="bold" isTabular>
              {formatWeightFigure(totalLb, unit)}
            </Text>
          ) : (
            <TrailingIcon name="chevron-right" />
          )}
        </Row>
      }
      onPress={onPress}
    />
  );
}
