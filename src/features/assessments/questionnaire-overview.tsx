import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { getResultDate } from '../../domain/assessment-history';
import { addDays, formatLongDate } from '../../domain/dates';
import type { AssessmentResult } from '../../domain/records';
import { useStoreState } from '../../store/store-context';
import { PictureCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { formatQuestionnaireLength, PRIVACY_MESSAGE } from './assessment-text';
import { getQuestionnaireIllustration } from './questionnaire-illustration';

const PICTURE_HEIGHT = 172;

function FactRow({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} color="primary" size={20} />
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

interface QuestionnaireOverviewProps {
  questionnaire: Questionnaire;
  /** Adds the reassurance that a returning user has already read. */
  isFirstUse: boolean;
}

export function QuestionnaireOverview({
  questionnaire,
  isFirstUse,
}: QuestionnaireOverviewProps): ReactElement {
  return (
    <PictureCard
      illustration={getQuestionnaireIllustration(questionnaire)}
      pictureHeight={PICTURE_HEIGHT}
    >
      <Text variant="quote">{questionnaire.description}</Text>
      <FactRow
        icon={Clock}
        text={`${formatQuestionnaireLength(questionnaire)} (${questionnaire.title}).`}
      />
      {isFirstUse && (
        <>
          <FactRow icon={Info} text="There are no wrong answers, and it isn’t a diagnosis." />
          <FactRow icon={EyeOff} text={PRIVACY_MESSAGE} />
        </>
      )}
    </PictureCard>
  );
}

interface RecallNoticeProps {
  recallDays: number;
  recentResult: AssessmentResult;
}

/** Flags, before it starts, that a repeat would fall within the recall period of `recentResult`. */
export function RecallNotice({ recallDays, recentResult }: RecallNoticeProps): ReactElement {
  const { currentDate } = useStoreState();
  const nextDate = formatLongDate(addDays(getResultDate(recentResult), recallDays), currentDate);
  return (
    <Notice
      tint="info"
      icon={CalendarClock}
      title="You took this recently"
      message={`The questions cover ${recallDays} days, so it’s best to wait until ${nextDate}. You can still take it now.`}
    />
  );
}
