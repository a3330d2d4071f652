import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Questionnaire } from '../../content/questionnaires';
import { getMaxScore, hasSelfHarmAnswer } from '../../domain/assessment-scoring';
import type { AssessmentResult } from '../../domain/records';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { durationMs, size } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import { ResultDetails } from './result-details';

const DOUBLE_TAP_WINDOW_MS = 400;

/** Appears after a delay: it replaces "See my score", and a double tap would close the result. */
function DelayedCloseButton({ label }: { label: string }): ReactElement {
  const closeScreen = useCloseScreen();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={{ minHeight: size.button }}>
      {isVisible && (
        <Animated.View entering={FadeIn.duration(durationMs.transition)}>
          <Button label={label} onPress={closeScreen} />
        </Animated.View>
      )}
    </View>
  );
}

interface ResultStepProps {
  questionnaire: Questionnaire;
  result: AssessmentResult;
}

export function ResultStep({ questionnaire, result }: ResultStepProps): ReactElement {
  const isSelfHarmReported = hasSelfHarmAnswer(questionnaire, result.answers);
  useAnnouncement(`Saved. Your score is ${result.total} out of ${getMaxScore(questionnaire)}.`);
  return (
    <Screen
      title={questionnaire.topic}
      exit="close"
      footer={<DelayedCloseButton label={isSelfHarmReported ? 'See who can help' : 'Done'} />}
    >
      <ResultDetails questionnaire={questionnaire} resultId={result.id} />
      {/* After a self-harm answer, every way out of this screen must lead to Crisis. */}
      {!isSelfHarmReported && <ProgressReportLink />}
    </Screen>
  );
}
