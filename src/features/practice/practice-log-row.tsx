import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import {
  formatRelativeDate,
  formatTime,
  formatWeekdayAndDay,
  getTimeOfTimestamp,
} from '../../domain/dates';
import { getPracticeDate } from '../../domain/practice';
import type { PracticeLog } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { LinkCard } from '../../ui/link-card';
import { TitledText } from '../../ui/titled-text';
import { findPracticeTool, useOpenPracticeTool } from './practice-tool';

interface PracticeLogRowProps {
  log: PracticeLog;
  currentDate: string;
}

export function PracticeLogRow({ log, currentDate }: PracticeLogRowProps): ReactElement {
  const { locale } = useServices();
  const openTool = useOpenPracticeTool();
  const tool = findPracticeTool(log);
  const day = formatRelativeDate(getPracticeDate(log), currentDate, formatWeekdayAndDay);
  const subtitle = `${day}, ${formatTime(getTimeOfTimestamp(log.at), locale.uses24HourClock())}`;

  if (tool) {
    const { icon, tint, title } = tool;
    return (
      <LinkCard
        icon={icon}
        tint={tint}
        title={title}
        subtitle={subtitle}
        onPress={() => openTool(log)}
      />
    );
  }
  return (
    <Card>
      <Row accessible>
        <IconTile icon={Archive} tint="neutral" />
        <TitledText
          fill
          title={`Another ${log.kind}`}
          subtitle={`${subtitle} · Not in this version of the app`}
        />
      </Row>
    </Card>
  );
}
