import { line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Questionnaire } from '../../content/questionnaires';
import type { AssessmentHistoryItem } from '../../domain/assessment-history';
import { formatAxisDate, isYearRequired } from '../../domain/chart-scales';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { spacing, typography } from '../../ui/tokens';
import { summarizeScores } from './assessment-text';
import { calculateChartPoints, selectLabelledPoints, type ChartPoint } from './score-chart-layout';

const PLOT_HEIGHT = 190;
const PLOT_INSET = { left: 94, right: 32 };
const POINT_RADIUS = { default: 4.5, highlighted: 7.5 };
/** Beyond this count the markers would hide the line. */
const MAX_MARKER_COUNT = 16;
/** Room above and below the plot for the marker of a lowest or highest total. */
const MARKER_OVERFLOW = 8;
const DATE_LABEL_WIDTH = { withoutYear: 54, withYear: 84 };

const createLinePath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
);

function BandStripes({ bands }: Pick<Questionnaire, 'bands'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stripes}>
      {bands.map(({ label, min, max }, index) => (
        <View key={label} style={[styles.stripe, { flex: max - min + 1 }]}>
          <View style={[styles.stripeFill, { opacity: (index + 1.5) / (bands.length + 0.5) }]} />
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1}
            style={styles.bandLabel}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ScoreLineProps {
  points: ChartPoint[];
  width: number;
  highlightedId: string | undefined;
}

function ScoreLine({ points, width, highlightedId }: ScoreLineProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const markedPoints = points.filter(
    ({ resultId }) => points.length <= MAX_MARKER_COUNT || resultId === highlightedId,
  );
  return (
    <Svg width={width} height={PLOT_HEIGHT + 2 * MARKER_OVERFLOW} style={styles.line}>
      <G transform={`translate(0 ${MARKER_OVERFLOW})`}>
        <Path
          d={createLinePath(points) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {markedPoints.map(({ resultId, x, y }) => (
          <Circle
            key={resultId}
            cx={x}
            cy={y}
            r={resultId === highlightedId ? POINT_RADIUS.highlighted : POINT_RADIUS.default}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </G>
    </Svg>
  );
}

function DateAxis({ points }: { points: ChartPoint[] }): ReactElement {
  const styles = useStyles();
  const { currentDate } = useStoreState();
  const range = { startDate: points[0]?.date ?? currentDate, endDate: currentDate };
  const width = isYearRequired(range) ? DATE_LABEL_WIDTH.withYear : DATE_LABEL_WIDTH.withoutYear;
  return (
    <View style={styles.axis}>
      {selectLabelledPoints(points, width).map(({ resultId, date, x }) => (
        <Text
          key={resultId}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1}
          style={{ position: 'absolute', left: x - width / 2, width }}
        >
          {date === currentDate ? 'Today' : formatAxisDate(date, range)}
        </Text>
      ))}
    </View>
  );
}

interface ScoreChartProps {
  questionnaire: Questionnaire;
  /** Oldest first, and not empty. */
  history: AssessmentHistoryItem[];
  /** The result with the large marker; by default the latest. */
  highlightedId?: string;
}

export function ScoreChart({
  questionnaire,
  history,
  highlightedId = history.at(-1)?.result.id,
}: ScoreChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const results = history.map(({ result }) => result);
  const points = calculateChartPoints(results, questionnaire.bands, {
    left: PLOT_INSET.left,
    top: 0,
    width: width - PLOT_INSET.left - PLOT_INSET.right,
    height: PLOT_HEIGHT,
  });
  return (
    <Card>
      <Text role="heading" variant="heading">
        Your scores over time
      </Text>
      <View
        accessible
        role="img"
        aria-label="Chart of your scores"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <BandStripes bands={questionnaire.bands} />
        {width > 0 && <ScoreLine points={points} width={width} highlightedId={highlightedId} />}
        <DateAxis points={width > 0 ? points : []} />
      </View>
      <Text variant="secondary" color="textMuted">
        {summarizeScores(results)}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stripes: { height: PLOT_HEIGHT, flexDirection: 'column-reverse' },
  stripe: { justifyContent: 'center' },
  stripeFill: {
    ...StyleSheet.absoluteFill,
    marginVertical: 1,
    borderRadius: spacing.xs + spacing.xxs,
    backgroundColor: colors.surfaceMuted,
  },
  bandLabel: { width: PLOT_INSET.left - spacing.sm, paddingLeft: spacing.sm, lineHeight: 14 },
  line: { position: 'absolute', top: -MARKER_OVERFLOW },
  axis: { height: typography.caption.lineHeight, marginTop: spacing.sm },
}));
