import { type ComponentType, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { createThemedStyles } from '@/hooks/useTheme';
import type { AnswerResult } from '@/services/assistantApi';

import { BarChart } from './BarChart';
import { DealListResult } from './DealListResult';
import { LineChart } from './LineChart';
import { MetricResult } from './MetricResult';
import type { ResultProps } from './resultProps';
import { TableResult } from './TableResult';

interface Display {
  Component: ComponentType<ResultProps>;
  /** Longer results start collapsed to this many rows. */
  collapsedRowCount: number;
}

const DISPLAYS: Record<AnswerResult['displayType'], Display> = {
  metric: { Component: MetricResult, collapsedRowCount: Infinity },
  table: { Component: TableResult, collapsedRowCount: 8 },
  bar_chart: { Component: BarChart, collapsedRowCount: 8 },
  line_chart: { Component: LineChart, collapsedRowCount: Infinity },
  deal_list: { Component: DealListResult, collapsedRowCount: 5 },
};

interface ResultCardProps {
  result: AnswerResult;
  interpretation: string | null;
}

export function ResultCard({ result, interpretation }: ResultCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isTableShown, setIsTableShown] = useState(false);
  const { displayType, columns, rows } = result;
  const { Component, collapsedRowCount } = DISPLAYS[isTableShown ? 'table' : displayType];
  const hiddenRowCount = rows.length - collapsedRowCount;
  const isChart = displayType === 'bar_chart' || displayType === 'line_chart';

  return (
    <Card style={styles.card}>
      <Component columns={columns} rows={isExpanded ? rows : rows.slice(0, collapsedRowCount)} />
      {hiddenRowCount > 0 && (
        <View style={styles.divided}>
          <Button
            variant="text"
            label={isExpanded ? 'Show fewer' : `Show ${hiddenRowCount} more`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
      <View style={[styles.divided, styles.footer]}>
        <AppText selectable variant="caption" color="textCaption" style={styles.interpretation}>
          {interpretation}
        </AppText>
        {isChart && (
          <IconButton
            icon={isTableShown ? 'stats-chart-outline' : 'list-outline'}
            label={isTableShown ? 'Show chart' : 'Show table'}
            color="primary"
            onPress={() => setIsTableShown(!isTableShown)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  footer: { flexDirection: 'row', alignItems: 'center' },
  interpretation: { flex: 1, paddingHorizontal: 14, paddingVertical: 10 },
}));
