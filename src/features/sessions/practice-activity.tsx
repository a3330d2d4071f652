import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { findLatestPracticeLog } from '../../domain/practice';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { formatLastPractised } from '../practice/format-last-practised';
import { findPracticeTool, useOpenPracticeTool, type PracticeRef } from '../practice/practice-tool';
import { formatMinutes } from '../skills/format-minutes';
import { ActivityCard } from './activity-card';

const LABELS = {
  skill: { caption: 'Skill', firstAction: 'Try it now', repeatAction: 'Try it again' },
  exercise: { caption: 'Exercise', firstAction: 'Listen now', repeatAction: 'Listen again' },
};

export function PracticeActivity({ kind, refId }: PracticeRef): ReactElement {
  const openTool = useOpenPracticeTool();
  const { practiceLogs, currentDate } = useStoreState();
  const tool = findPracticeTool({ kind, refId });
  if (!tool) throw new RangeError(`session step refers to unknown ${kind} "${refId}"`);
  const { caption, firstAction, repeatAction } = LABELS[kind];
  const latestLog = findLatestPracticeLog(
    practiceLogs,
    (log) => log.kind === kind && log.refId === refId,
  );

  return (
    <ActivityCard
      icon={tool.icon}
      tint={tool.tint}
      caption={`${caption} · ${formatMinutes(tool.durationSec)}`}
      title={tool.title}
    >
      {latestLog && (
        <Row>
          <Pill label={formatLastPractised(latestLog, currentDate)} icon={Check} />
        </Row>
      )}
      <Button
        label={latestLog ? repeatAction : firstAction}
        icon={Play}
        variant={latestLog ? 'secondary' : 'primary'}
        isCompact
        onPress={() => openTool({ kind, refId })}
      />
    </ActivityCard>
  );
}
