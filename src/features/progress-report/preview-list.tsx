import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import type { ProgressReport, ReportRow, ReportSection } from '../../domain/progress-report-model';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { useContentStyle } from '../../ui/screen/content-style';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { TitledText } from '../../ui/titled-text';
import { radius, spacing } from '../../ui/tokens';
import { PreviewChart } from './preview-chart';

/** Covers a report with the default parts. Years of notes render as the user scrolls. */
const INITIAL_CELL_COUNT = 60;

function SectionTop({ section }: { section: ReportSection }): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.cell, styles.top]}>
      <TitledText isHeading title={section.title} subtitle={section.summary} />
      {section.chart && <PreviewChart chart={section.chart} />}
    </Column>
  );
}

function SectionRow({ row }: { row: ReportRow }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible gap="sm" style={[styles.cell, styles.row]}>
      <Divider />
      <Row wrap gap="none" justify="space-between" style={styles.rowHeading}>
        <Text variant="secondary">{row.label}</Text>
        <Text variant="label">{row.value}</Text>
      </Row>
      {row.text !== undefined && <Text style={styles.passage}>{row.text}</Text>}
    </Column>
  );
}

function SectionBottom({ footnote }: { footnote: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles.bottom]}>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface PreviewListProps {
  report: ProgressReport;
  notice: ReactElement;
}

/** Each section looks like one card, but is separate cells so that the list can virtualise it. */
export function PreviewList({ report, notice }: PreviewListProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle(true);
  return (
    <SectionList
      tabIndex={0}
      contentContainerStyle={[contentStyle, styles.content]}
      sections={report.sections.map((section) => ({ ...section, data: section.rows }))}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {notice}
          <Column gap="xs">
            <Text role="heading" variant="display">
              {report.title}
            </Text>
            <Text>{report.subtitle}</Text>
            <Text variant="secondary" color="textMuted">
              {report.disclaimer}
            </Text>
          </Column>
        </Column>
      }
      renderSectionHeader={({ section }) => <SectionTop section={section} />}
      renderItem={({ item }) => <SectionRow row={item} />}
      renderSectionFooter={({ section }) => <SectionBottom footnote={section.footnote} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.none },
  header: { paddingBottom: spacing.lg },
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  top: { paddingTop: spacing.lg, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  row: { paddingTop: spacing.sm },
  rowHeading: { columnGap: spacing.md },
  passage: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.primary },
  bottom: {
    minHeight: radius.lg,
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  footnote: { paddingTop: spacing.md },
}));
