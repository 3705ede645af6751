import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeading } from '@/components/common/CardHeading';
import { FONTS } from '@/constants/typography';
import { useColors } from '@/hooks/useTheme';
import { formatCompactMoney, formatWholeDollars } from '@/lib/format/money';
import { formatLongMonth, formatMonthRange, formatShortMonth } from '@/lib/format/months';
import type { AnalysisMonth } from '@/services/underwritingApi';

const MAX_MONTH_COUNT = 12;
const PLOT_TOP = 20;
const BASELINE = 120;
const HEIGHT = 142;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
/** Estimated widths of one character of a label, and of a month label such as "Dec". */
const CHARACTER_WIDTH = 7.6;
const MONTH_LABEL_WIDTH = 26;

function describeMonth({ month, deposits, isPartial }: AnalysisMonth) {
  return `${formatLongMonth(month)}${isPartial ? ' to date' : ''} ${formatWholeDollars(deposits)}`;
}

/** `months` is oldest first, and not empty. */
export function DepositsChart({ months: allMonths }: { months: AnalysisMonth[] }) {
  const [width, setWidth] = useState(0);
  const months = allMonths.slice(-MAX_MONTH_COUNT);
  return (
    <Card>
      <CardHeading>
        <AppText role="heading" aria-level={2} variant="subheading">
          Monthly deposits
        </AppText>
        <AppText variant="caption" color="textCaption">
          {formatMonthRange(months[0]!.month, months.at(-1)!.month)}
        </AppText>
      </CardHeading>
      <View
        accessible
        role="img"
        aria-label={`Deposits: ${months.map(describeMonth).join(', ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <Bars months={months} width={width} />}
      </View>
      {months.some((month) => month.isPartial) && (
        <AppText variant="caption" color="textCaption">
          Dashed: month to date, left out of averages.
        </AppText>
      )}
    </Card>
  );
}

function Bars({ months, width }: { months: AnalysisMonth[]; width: number }) {
  const colors = useColors();
  const slotWidth = width / months.length;
  const barWidth = Math.min(slotWidth * 0.66, MAX_BAR_WIDTH);
  const maxDeposits = Math.max(1, ...months.map((month) => Number(month.deposits)));
  const latestIndex = months.map((month) => month.isPartial).lastIndexOf(false);
  const heights = months.map(({ deposits }) =>
    Math.max(MIN_BAR_HEIGHT, (Number(deposits) / maxDeposits) * (BASELINE - PLOT_TOP)),
  );
  const valueLabels = months.map(({ deposits }) => formatCompactMoney(deposits, 0));
  const valueLabelWidth = Math.max(...valueLabels.map(({ length }) => length)) * CHARACTER_WIDTH;
  // When labels overlap, only every nth bar has one, counted from the latest complete month.
  const hasLabel = (index: number, labelWidth: number) =>
    (latestIndex - index) % Math.ceil(labelWidth / slotWidth) === 0;

  /** A label that is wider than its slot goes above its neighbors too. */
  function getValueLabelY(index: number) {
    const neighborCount = slotWidth < valueLabelWidth ? 1 : 0;
    return (
      BASELINE -
      Math.max(...heights.slice(Math.max(0, index - neighborCount), index + neighborCount + 1)) -
      6
    );
  }

  return (
    <Svg width={width} height={HEIGHT}>
      <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.border} />
      {months.map(({ month, isPartial }, index) => {
        const center = slotWidth * (index + 0.5);
        const height = heights[index]!;
        const isLatest = index === latestIndex;
        const barColor = isLatest ? colors.accent : colors.chartBar;
        const labelProps = {
          textAnchor: 'middle',
          fontSize: 12,
          fontFamily: isLatest ? FONTS.semiBold : FONTS.regular,
          fill: isLatest ? colors.textBody : colors.textCaption,
        } as const;
        const labelInset = valueLabelWidth / 2;
        return (
          <G key={month}>
            <Rect
              x={center - barWidth / 2}
              y={BASELINE - height}
              width={barWidth}
              height={height}
              rx={Math.min(6, barWidth / 4)}
              fill={isPartial ? 'none' : barColor}
              stroke={isPartial ? colors.textCaption : 'none'}
              strokeDasharray="3 3"
            />
            {hasLabel(index, valueLabelWidth) && (
              <Text
                x={Math.min(Math.max(center, labelInset), width - labelInset)}
                y={getValueLabelY(index)}
                {...labelProps}
              >
                {valueLabels[index]}
              </Text>
            )}
            {hasLabel(index, MONTH_LABEL_WIDTH) && (
              <Text x={center} y={HEIGHT - 5} {...labelProps}>
                {formatShortMonth(month)}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
