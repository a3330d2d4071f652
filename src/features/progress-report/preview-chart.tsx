import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { ReportChart } from '../../domain/progress-report-model';
import { useColors } from '../../ui/theme';
import { typography } from '../../ui/tokens';
import { renderChartSvg } from './chart-svg';

const CHART_SIZE = { width: 300, height: 150 };

export function PreviewChart({ chart }: { chart: ReportChart }): ReactElement {
  const colors = useColors();
  const svg = renderChartSvg(chart, {
    ...CHART_SIZE,
    fontFamily: typography.caption.fontFamily,
    fontSize: 11.5,
    lineColor: colors.primary,
    bandColor: colors.background,
    labelColor: colors.textMuted,
  });
  return (
    <View accessible role="img" aria-label={chart.description} style={styles.chart}>
      <SvgXml xml={svg.source} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: CHART_SIZE.width / CHART_SIZE.height } });
