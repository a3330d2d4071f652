import type { ReactElement } from 'react';

import { countTotalRecoveryDays } from '../../domain/recovery';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Text } from '../../ui/text';
import { useProfile } from '../shared/use-profile';
import { StepHeading } from './step-heading';

interface ReassuranceStepProps {
  onBack: () => void;
  onNext: () => void;
}

export function ReassuranceStep({ onBack, onNext }: ReassuranceStepProps): ReactElement {
  const profile = useProfile();
  const { currentDate } = useStoreState();
  const totalDayCount = countTotalRecoveryDays(profile, currentDate);
  const isCountVisible = totalDayCount > 0 && !profile.isCounterHidden;

  return (
    <PictureScreen
      illustration="rainbow_lake"
      pictureFraction={0.34}
      gap="lg"
      onExit={onBack}
      footer={<Button label="Next" onPress={onNext} />}
    >
      <StepHeading
        stepNumber={2}
        title="It took courage to come here"
        message="Lots of people have a lapse on the way. It’s something that happened, and it isn’t who you are."
      />
      <Card tint="accent">
        <Text variant="quote">
          {isCountVisible
            ? `You have lived ${formatCount(totalDayCount, 'day')} in recovery. Nothing can take that away.`
            : 'Every step you have taken still counts. So does this one.'}
        </Text>
      </Card>
      <Text color="textMuted">
        Your mind may say, “I’ve blown it.” You can have that thought and still choose what you do
        next.
      </Text>
    </PictureScreen>
  );
}
