import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import type { Answers } from '../../domain/assessment-scoring';
import { Button, ButtonRow } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OptionCard } from '../../ui/option-card';
import { StepProgress } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen/screen';
import { useIsSheetOpen } from '../../ui/sheet/sheet-provider';
import { Text, type TextVariant } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { PRIVACY_MESSAGE } from './assessment-text';

const MAX_SHORT_ITEM_LENGTH = 45;

/** A smaller size for a long item or a narrow layout keeps the options in view. */
function getItemVariant(item: string, isNarrow: boolean): TextVariant {
  if (item.length <= MAX_SHORT_ITEM_LENGTH) return isNarrow ? 'title' : 'display';
  return isNarrow ? 'heading' : 'title';
}

interface ItemStepProps {
  questionnaire: Questionnaire;
  answers: Answers;
  onAnswer: (itemIndex: number, value: number) => void;
  onFinish: () => void;
}

/** Shows one item at a time, and moves forward only from an answered item. */
export function ItemStep({
  questionnaire,
  answers,
  onAnswer,
  onFinish,
}: ItemStepProps): ReactElement {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const isNarrow = useIsNarrowLayout();
  const [itemIndex, setItemIndex] = useState(0);
  const { title, stem, items, options, selfHarmItemIndex } = questionnaire;
  const item = items[itemIndex] ?? '';
  const answer = answers[itemIndex];
  const isLastItem = itemIndex === items.length - 1;
  const position = `Question ${itemIndex + 1} of ${items.length}`;

  function showPreviousItem(): void {
    setItemIndex(itemIndex - 1);
  }

  useAnnouncement(`${position}. ${item}`);
  useBackButton(showPreviousItem, itemIndex > 0 && isFocused && !isSheetOpen);

  const footer = (
    <ButtonRow>
      {itemIndex > 0 && (
        <Button label="Back" variant="secondary" grow={1} onPress={showPreviousItem} />
      )}
      <Button
        label={isLastItem ? 'See my score' : 'Next'}
        grow={3}
        isDisabled={answer === undefined}
        onPress={isLastItem ? onFinish : () => setItemIndex(itemIndex + 1)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={questionnaire.topic}
      exit="close"
      gap={isNarrow ? 'md' : 'xl'}
      scrollKey={itemIndex}
      footer={footer}
    >
      <Column gap={isNarrow ? 'sm' : 'md'}>
        <StepProgress label="Questions" value={itemIndex + 1} max={items.length} />
        <Row wrap gap="sm" justify="space-between">
          <Text variant="caption" color="textMuted">
            {position}
          </Text>
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
        </Row>
        <Text variant={isNarrow ? 'secondary' : 'body'} color="textMuted">
          {stem}
        </Text>
        <Text role="heading" variant={getItemVariant(item, isNarrow)}>
          {item}
        </Text>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label={item}>
        {options.map(({ label, value }) => (
          <OptionCard
            key={value}
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(itemIndex, value)}
          />
        ))}
      </Column>
      {itemIndex === selfHarmItemIndex && (
        <Notice
          tint="neutral"
          icon={EyeOff}
          message={`${PRIVACY_MESSAGE} To talk to someone, tap Get help.`}
        />
      )}
    </Screen>
  );
}
