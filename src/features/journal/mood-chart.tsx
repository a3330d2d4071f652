import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { formatRelativeDate, formatShortDate } from '../../domain/dates';
import type { MoodPoint, MoodSeries } from '../../domain/moods';
import { formatCount } from '../../domain/text';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { TitledText } from '../../ui/titled-text';
import { maxFontScale, moodColors, spacing } from '../../ui/tokens';
import { RATING_LABELS, RATINGS } from '../mood/rating-labels';
import { buildChartGeometry, getRatingY, PLOT_HEIGHT } from './chart-geometry';

const AXIS_FACE_SIZE = 20;
const DOT_RADIUS = 3.5;
/** The days between the labels of the date axis. The last day always has a label. */
const DATE_LABEL_INTERVAL = 15;

/** "Mood chart of the last 30 days. Low on 1 day, Good on 2 days." */
function formatSummary(points: readonly MoodPoint[]): string {
  const counts = RATINGS.flatMap((rating) => {
    const dayCount = points.filter((point) => point.rating === rating).length;
    return dayCount === 0 ? [] : `${RATING_LABELS[rating]} on ${formatCount(dayCount, 'day')}`;
  });
  return `Mood chart of the last ${points.length} days. ${counts.join(', ') || 'No check-ins'}.`;
}

function Plot({ points }: { points: readonly MoodPoint[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { path, dots } = buildChartGeometry(points, width);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.plot}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          {RATINGS.map(getRatingY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Path d={path} fill="none" stroke={colors.primary} strokeWidth={2.5} />
          {dots.map(({ date, rating, x, y }) => (
            <Circle
              key={date}
              cx={x}
              cy={y}
              r={DOT_RADIUS}
              fill={moodColors[rating]}
              stroke={colors.primary}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

interface MoodChartProps {
  series: MoodSeries;
  currentDate: string;
}

export function MoodChart({ series, currentDate }: MoodChartProps): ReactElement {
  const { points, entryCount, average } = series;
  const labelledPoints = points.filter(
    ({ date }, dayIndex) => dayIndex % DATE_LABEL_INTERVAL === 0 || date === currentDate,
  );
  return (
    <Column gap="sm">
      <Row wrap gap="sm" align="flex-start" justify="space-between">
        <TitledText
          isHeading
          title={`Last ${points.length} days`}
          subtitle={entryCount === 0 ? 'No check-ins' : formatCount(entryCount, 'check-in')}
        />
        {average !== undefined && (
          <Column accessible gap="none" align="flex-end" style={styles.average}>
            <Text variant="title">{average.toFixed(1)}</Text>
            <Text variant="caption" color="textMuted">
              average out of 5
            </Text>
          </Column>
        )}
      </Row>
      <Row accessible role="img" aria-label={formatSummary(points)} gap="sm" align="flex-start">
        <View style={styles.ratingAxis}>
          {RATINGS.map((rating) => (
            <MoodFace key={rating} rating={rating} size={AXIS_FACE_SIZE} />
          ))}
        </View>
        <Column fill gap="xxs">
          <Plot points={points} />
          <Row gap="none" justify="space-between">
            {labelledPoints.map(({ date }) => (
              <Text
                key={date}
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={maxFontScale.display}
              >
                {formatRelativeDate(date, currentDate, formatShortDate)}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  average: { flexGrow: 1, marginTop: -spacing.xxs },
  plot: { height: PLOT_HEIGHT },
  ratingAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
  },
});
