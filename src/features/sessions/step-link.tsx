import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, type ReactElement } from 'react';

import { questionnaires } from '../../content/questionnaires';
import type { SessionStep } from '../../content/sessions';
import { LinkCard } from '../../ui/link-card';
import { Divider, ListGroup, ListRow } from '../../ui/list';

type LinkTarget = NonNullable<SessionStep['links']>[number];

// Every route is pushed, so that closing it returns to the step.
const LINKS = {
  crisis: {
    route: 'Crisis',
    icon: Phone,
    tint: 'danger',
    title: 'Who you can call',
    subtitle: 'Numbers for where you live',
  },
  safety_plan: {
    route: 'SafetyPlan',
    icon: NotebookPen,
    tint: 'primary',
    title: 'Open My plan',
    subtitle: 'For the hard days',
  },
  personal_values: {
    route: 'PersonalValues',
    icon: Compass,
    tint: 'accent',
    title: 'What matters to me',
    subtitle: 'Choose your values',
  },
  goals: {
    route: 'GoalForm',
    icon: Flag,
    tint: 'info',
    title: 'Add a goal',
    subtitle: 'With a first small step',
  },
} as const;

function QuestionnaireLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup title="Pick a questionnaire">
      {questionnaires.map(({ id, topic, title }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ClipboardList}
            label={topic}
            value={title}
            onPress={() => navigation.navigate('Assessment', { questionnaireId: id })}
          />
        </Fragment>
      ))}
    </ListGroup>
  );
}

export function StepLink({ target }: { target: LinkTarget }): ReactElement {
  const navigation = useNavigation();
  if (target === 'assessments') return <QuestionnaireLinks />;
  const { route, ...cardProps } = LINKS[target];
  return <LinkCard {...cardProps} onPress={() => navigation.navigate(route)} />;
}
