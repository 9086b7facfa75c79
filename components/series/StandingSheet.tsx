import { Badge } from '@/components/ui/Badge';
import { DateTile } from '@/components/ui/DateTile';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { joinDetails, MISSING_VALUE } from '@/domain/numbers';
import { describePlaceAndPoints, formatSignedPoints } from '@/domain/tournament/labels';
import type { Standing, StandingsEvent } from '@/services/api/schema';

interface StandingSheetProps {
  standing: Standing;
  events: readonly StandingsEvent[];
  isOpen: boolean;
  onClose: () => void;
}

/** How a team's season total adds up. */
export function StandingSheet({ standing, events, isOpen, onClose }: StandingSheetProps) {
  const { teamName, scores, adjustment } = standing;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={teamName} subtitle={describePlaceAndPoints(standing)}>
      {events.map(({ id, name, date, status }, index) => {
        const eventPoints = scores[index]?.points ?? null;
        const isDropped = eventPoints !== null && scores[index]?.isDropped;
        return (
          <ListRow
            key={id}
            isFlush
            title={name}
            subtitle={joinDetails(status === 'live' && 'Live', eventPoints === null && 'Not entered')}
            leading={<DateTile date={date} timeZone="UTC" />}
            trailing={
              <Row>
                {isDropped && <Badge label="Dropped" />}
                <Text
                  weight="bold"
                  color={isDropped ? 'textMuted' : 'textPrimary'}
                  isTabular
                  style={isDropped && { textDecorationLine: 'line-through' }}
                >
                  {eventPoints ?? MISSING_VALUE}
                </Text>
              </Row>
            }
          />
        );
      })}
      {adjustment && (
        <ListRow
          isFlush
          title={adjustment.reason}
          leading={<IconTile icon="plus-minus-variant" color="info" />}
          trailing={
            <Text weight="bold" color="info" isTabular>
              {formatSignedPoints(adjustment.points)}
            </Text>
          }
        />
      )}
    </Sheet>
  );
}
