import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Session } from '../../content/sessions';
import type { SessionStatus } from '../../domain/session-status';
import { Button } from '../../ui/button';
import { PictureCard } from '../../ui/card';
import type { IllustrationName } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { formatStatus } from './session-labels';
import { ViewedStepsBar } from './session-row';

interface FeaturedCardProps {
  illustration: IllustrationName;
  caption: string;
  title: string;
  message: string;
  children: ReactNode;
}

function FeaturedCard({
  illustration,
  caption,
  title,
  message,
  children,
}: FeaturedCardProps): ReactElement {
  return (
    <PictureCard illustration={illustration} pictureHeight={useIsNarrowLayout() ? 156 : 184}>
      <Column gap="xs">
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <TitledText isHeading titleVariant="title" title={title} subtitle={message} />
      </Column>
      {children}
    </PictureCard>
  );
}

interface FeaturedSessionProps {
  /** `undefined` once every session is completed. */
  status: SessionStatus<Session> | undefined;
  currentDate: string;
}

export function FeaturedSession({ status, currentDate }: FeaturedSessionProps): ReactElement {
  const navigation = useNavigation();
  const skillsButton = (
    <Button
      label="Practise a skill"
      variant="secondary"
      isCompact
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Tools', params: { section: 'skills' } })
      }
    />
  );

  if (!status) {
    return (
      <FeaturedCard
        illustration="summit"
        caption="All twelve weeks complete"
        title="Look how far you’ve come"
        message="Every week stays open, along with what you wrote. Come back whenever you need one."
      >
        {skillsButton}
      </FeaturedCard>
    );
  }

  const { session } = status;
  const cardProps = {
    illustration: session.illustration,
    caption: formatStatus(status, currentDate),
    title: session.title,
  };

  if (status.state === 'locked') {
    return (
      <FeaturedCard
        {...cardProps}
        message="You’re up to date. The days in between are for trying things out."
      >
        {skillsButton}
      </FeaturedCard>
    );
  }

  const isStarted = status.state === 'in_progress';
  return (
    <FeaturedCard
      {...cardProps}
      caption={isStarted ? cardProps.caption : `${cardProps.caption} · about 15 min`}
      message={session.summary}
    >
      <ViewedStepsBar status={status} />
      <Button
        label={isStarted ? 'Continue' : `Start week ${session.week}`}
        isCompact
        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
      />
    </FeaturedCard>
  );
}
