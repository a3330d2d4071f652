import { Fragment, useState, type ReactElement } from 'react';

import { hasReportSections } from '../../domain/progress-report';
import type { ReportOptions, ReportPart, ReportPeriod } from '../../domain/progress-report-model';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field, FieldError } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Divider, ListGroup, SwitchRow } from '../../ui/list';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Text } from '../../ui/text';

interface PartChoice {
  part: ReportPart;
  label: string;
  description?: string;
}

const PERIOD_CHOICES: { period: ReportPeriod; label: string }[] = [
  { period: 'two_weeks', label: '2 weeks' },
  { period: 'four_weeks', label: '4 weeks' },
  { period: 'twelve_weeks', label: '12 weeks' },
  { period: 'all_time', label: 'All' },
];

const SUMMARY_CHOICES: PartChoice[] = [
  { part: 'name', label: 'My name' },
  { part: 'scores', label: 'Scores', description: 'Totals and charts' },
  { part: 'mood', label: 'Daily mood', description: 'Ratings, and the feelings you picked most' },
  { part: 'sessions', label: 'Sessions' },
  { part: 'challenges', label: 'Challenges', description: 'Their titles and days ticked' },
  { part: 'practice', label: 'Skills and exercises' },
];

const PERSONAL_CHOICES: PartChoice[] = [
  {
    part: 'answers',
    label: 'Answers',
    description: 'Each of your latest answers, including any about self-harm',
  },
  {
    part: 'lapses',
    label: 'Days and lapses',
    description: 'Your count, and the date of any lapse',
  },
  { part: 'notes', label: 'Journal notes', description: 'What you wrote with your mood' },
  { part: 'reflections', label: 'Reflections', description: 'What you wrote in sessions' },
];

interface OptionsProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
}

function PartSwitches({
  choices,
  options,
  onChange,
}: OptionsProps & { choices: PartChoice[] }): ReactElement {
  function setPartIncluded(part: ReportPart, isIncluded: boolean): void {
    const otherParts = options.parts.filter((candidate) => candidate !== part);
    onChange({ ...options, parts: isIncluded ? [...otherParts, part] : otherParts });
  }

  return (
    <ListGroup>
      {choices.map(({ part, label, description }, index) => (
        <Fragment key={part}>
          {index > 0 && <Divider />}
          <SwitchRow
            label={label}
            description={description}
            value={options.parts.includes(part)}
            onChange={(isIncluded) => setPartIncluded(part, isIncluded)}
          />
        </Fragment>
      ))}
    </ListGroup>
  );
}

export function OptionsStep({
  options,
  onChange,
  onNext,
}: OptionsProps & { onNext: () => void }): ReactElement {
  const { profile } = useStoreState();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = hasReportSections(options);
  const summaryChoices = SUMMARY_CHOICES.filter(({ part }) => part !== 'name' || profile?.nickname);

  function openPreview(): void {
    setHasSubmitted(true);
    if (isValid) onNext();
  }

  return (
    <PictureScreen
      illustration="blossom_bench"
      pictureFraction={0.26}
      gap="xl"
      footer={
        <>
          <FieldError
            message={hasSubmitted && !isValid ? 'Turn on at least one part.' : undefined}
          />
          <Button label="See it first" onPress={openPreview} />
        </>
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="display">
          Share with your worker
        </Text>
        <Text color="textMuted">
          Make a short report to send or print. Nothing leaves your phone until you say so.
        </Text>
      </Column>
      <Field label="How far back?">
        <Row wrap gap="sm" role="radiogroup" aria-label="How far back?">
          {PERIOD_CHOICES.map(({ period, label }) => (
            <Chip
              key={period}
              role="radio"
              label={label}
              isSelected={period === options.period}
              onPress={() => onChange({ ...options, period })}
            />
          ))}
        </Row>
      </Field>
      <Field label="What goes in?">
        <PartSwitches choices={summaryChoices} options={options} onChange={onChange} />
      </Field>
      <Field label="More personal" hint="These stay out unless you turn them on.">
        <PartSwitches choices={PERSONAL_CHOICES} options={options} onChange={onChange} />
      </Field>
    </PictureScreen>
  );
}
