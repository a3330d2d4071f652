import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';

import { URGE_SKILL_ID } from '../../content/skills';
import { formatDateWithYear } from '../../domain/dates';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LinkCard } from '../../ui/link-card';
import { Notice } from '../../ui/notice';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { TitledText } from '../../ui/titled-text';
import { PlanContactRow } from '../safety-plan/plan-contact-row';
import { SafetyPlanLink } from '../safety-plan/safety-plan-link';
import { useProfile } from '../shared/use-profile';
import type { CountChoice } from './count-choice-step';
import { StepHeading } from './step-heading';
import { ToleranceNotice } from './tolerance-notice';

function describeSavedChoice(choice: CountChoice, startDate: string | undefined): string {
  if (!startDate) return 'You’re carrying on without a count.';
  const formattedDate = formatDateWithYear(startDate);
  return choice === 'keep_date'
    ? `Your count carries on from ${formattedDate}.`
    : `Your new count starts on ${formattedDate}.`;
}

function TellSomeoneCard(): ReactElement {
  const navigation = useNavigation();
  const contacts = useStoreState().safetyPlan?.contacts ?? [];
  if (contacts.length === 0) {
    return (
      <LinkCard
        icon={MessageCircleHeart}
        tint="danger"
        title="Tell one person"
        subtitle="A friend, your worker or a helpline"
        onPress={() => navigation.navigate('Crisis')}
      />
    );
  }
  return (
    <Card gap="sm">
      <TitledText
        isHeading
        title="Tell one person"
        subtitle="You could say, “I’ve had a lapse. Can we talk?”"
      />
      {contacts.map((contact) => (
        <PlanContactRow key={contact.id} contact={contact} />
      ))}
    </Card>
  );
}

export function NextActionStep({ savedChoice }: { savedChoice?: CountChoice }): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { recoveryStartDate } = useProfile();

  return (
    <PictureScreen
      illustration="sunrise_path"
      pictureFraction={0.27}
      exit="close"
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <StepHeading
        stepNumber={4}
        title="One small step"
        message="You don’t have to fix it all today."
      />
      {savedChoice && (
        <Notice
          tint="primary"
          icon={Check}
          message={describeSavedChoice(savedChoice, recoveryStartDate)}
        />
      )}
      <TellSomeoneCard />
      <ToleranceNotice />
      <LinkCard
        icon={Waves}
        title="Having an urge?"
        subtitle="Ride the wave with a guide"
        onPress={() => navigation.navigate('Skill', { skillId: URGE_SKILL_ID })}
      />
      <SafetyPlanLink />
      <LinkCard
        icon={Sunrise}
        tint="accent"
        title="Your days"
        subtitle="See your total, or hide the counter"
        // `pop` returns to that screen if the flow was opened from it.
        onPress={() => navigation.navigate('RecoveryPeriods', undefined, { pop: true })}
      />
    </PictureScreen>
  );
}
