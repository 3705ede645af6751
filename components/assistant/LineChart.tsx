import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useTheme';
import { formatAxisValue, formatCell, formatDetails } from '@/lib/assistant/cells';
import { computeTicks } from '@/lib/assistant/chartScale';

import type { ResultProps } from './resultProps';

const PLOT_HEIGHT = 148;
/** Half the height of an axis label, so that each label is centered on its grid line. */
const PLOT_INSET = 9;
const MAX_MARKED_POINT_COUNT = 16;

/** Shows the exact value of the last point, or of the point under the user's finger. */
export function LineChart({ columns, rows }: ResultProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState(Infinity);
  const [labelColumn, valueColumn] = columns;
  if (!labelColumn || !valueColumn) return null;

  const ticks = computeTicks(rows.map(({ cells }) => Number(cells[1])));
  const [lowestTick, highestTick] = [Math.min(...ticks), Math.max(...ticks)];
  const stepWidth = Math.max(1, width - 2 * PLOT_INSET) / Math.max(1, rows.length - 1);
  const getY = (value: number) =>
    PLOT_INSET +
    ((highestTick - value) / (highestTick - lowestTick)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const points = rows
    .map(({ cells }, index) => ({
      cells,
      x: PLOT_INSET + index * stepWidth,
      y: getY(Number(cells[1])),
      label: formatCell(cells[0], labelColumn.type),
      value: formatCell(cells[1], valueColumn.type),
    }))
    .filter(({ cells }) => cells[1] !== null);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const selected = points.find(({ x }) => x + stepWidth / 2 >= touchedX) ?? last;
  const highest = points.reduce((a, b) => (b.y < a.y ? b : a));
  const lowest = points.reduce((a, b) => (b.y > a.y ? b : a));
  const describePoint = (point: typeof first) => `${point.value} (${point.label})`;
  const summary =
    `Line chart of ${valueColumn.label}, from ${describePoint(first)} to ${describePoint(last)}. ` +
    `Highest ${describePoint(highest)}, lowest ${describePoint(lowest)}.`;
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const markedPoints = points.length > MAX_MARKED_POINT_COUNT ? [] : points;
  const selectPoint = (event: GestureResponderEvent) => setTouchedX(event.nativeEvent.locationX);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View>
        <AppText tabular variant="figure">
          {selected.value}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {[selected.label, formatDetails(selected.cells, columns)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.valueAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={formatAxisValue(tick, valueColumn.type)} />
          ))}
        </View>
        <View style={styles.plot}>
          <View
            testID="line-chart-plot"
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectPoint}
            onResponderMove={selectPoint}
            style={styles.touchArea}
          >
            <Svg width={width} height={PLOT_HEIGHT}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={colors.border}
                />
              ))}
              <Polygon
                points={`${first.x},${getY(0)} ${line} ${last.x},${getY(0)}`}
                fill={colors.chartBar}
                fillOpacity={0.35}
              />
              <Polyline
                points={line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {markedPoints.map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={3} fill={colors.primary} />
              ))}
              <Circle
                cx={selected.x}
                cy={selected.y}
                r={6}
                fill={colors.accent}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </Svg>
          </View>
          <View style={styles.timeAxis}>
            <AxisLabel text={formatCell(rows[0]?.cells[0], labelColumn.type)} />
            {rows.length > 1 && (
              <AxisLabel text={formatCell(rows.at(-1)?.cells[0], labelColumn.type)} />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, padding: 14 },
  body: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
  // The touch position is then relative to the plot, and not to the shape that was touched.
  touchArea: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  timeAxis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
