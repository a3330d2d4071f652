import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { RecordSummary } from '../../store/backup-summary';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { TitledText } from '../../ui/titled-text';
import type { Tint } from '../../ui/tokens';
import { formatRecordCounts } from './record-counts';

interface RecordSummaryCardProps {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  subtitle: string;
  summary: RecordSummary;
}

export function RecordSummaryCard({
  icon,
  tint,
  title,
  subtitle,
  summary,
}: RecordSummaryCardProps): ReactElement {
  const profileLabel = summary.nickname ? `${summary.nickname}’s details` : 'Your details';
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tint={tint} />
        <TitledText fill isHeading title={title} subtitle={subtitle} />
      </Row>
      <Row wrap gap="sm">
        {[profileLabel, ...formatRecordCounts(summary)].map((label) => (
          <Pill key={label} label={label} tint={tint} />
        ))}
      </Row>
    </Card>
  );
}
