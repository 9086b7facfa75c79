import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useRefreshControl } from '@/components/ui/ScreenFrame';
import { Skeleton } from '@/components/ui/Skeleton';
import { colors, spacing } from '@/constants/theme';
import { type InsightFilter, useInsights } from '@/hooks/logbook/useInsights';

import { FilterChip } from './FilterChip';
import { InsightReportView } from './InsightReportView';
import { LockedInsights } from './LockedInsights';

function InsightsSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Skeleton height={260} />
      <Skeleton height={76} />
      <Row gap="md" justify="space-between">
        <Skeleton width="48%" height={96} />
        <Skeleton width="48%" height={96} />
      </Row>
    </Column>
  );
}

/** The body of the Logbook tab's Insights segment. */
export function InsightsView() {
  const [filter, setFilter] = useState<InsightFilter>({});
  const query = useInsights(filter);
  // The choices come from the unfiltered report, so a filter can be undone when its request fails.
  const choices = useInsights({}).data;
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <ScrollView indicatorStyle="white" refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {choices?.report && (
        <Row isWrapping>
          <FilterChip
            title="Year"
            icon="calendar-blank-outline"
            allLabel="All years"
            options={choices.years}
            value={filter.year}
            onChange={(year) => setFilter({ ...filter, year })}
          />
          <FilterChip
            title="Species"
            icon="fish"
            allLabel="All species"
            options={choices.species}
            value={filter.species}
            onChange={(species) => setFilter({ ...filter, species })}
          />
          {query.isPlaceholderData && <ActivityIndicator aria-label="Updating" color={colors.primary} />}
        </Row>
      )}
      <SyncBanner />
      <QueryView query={query} subject="insights" skeleton={<InsightsSkeleton />}>
        {(insights) =>
          insights.report ? (
            <InsightReportView report={insights.report} />
          ) : (
            <LockedInsights insights={insights} />
          )
        }
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
