import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Session, SessionStep } from '../../content/sessions';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Screen } from '../../ui/screen/screen';
import { radius } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';

const ILLUSTRATION_ASPECT_RATIO = 4 / 3;
const MAX_PICTURE_FRACTION = 0.38;

/** The picture would push an activity, a link or a safety callout out of view. */
function hasSpaceForPicture({ type, links, callout }: SessionStep): boolean {
  return type === 'text' && links === undefined && callout?.tone !== 'safety';
}

interface SessionFrameProps {
  session: Session;
  /** `undefined` on the overview. */
  step: SessionStep | undefined;
  footer: ReactNode;
  children: ReactNode;
}

/** Shows the week's illustration whole or not at all, because a shorter crop cuts its subject. */
export function SessionFrame({ session, step, ...contentProps }: SessionFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const screenProps = { ...contentProps, exit: 'close', scrollKey: step?.id } as const;
  const isOpening = step === undefined || step === session.steps[0];

  if (!isOpening && (isNarrow || !hasSpaceForPicture(step))) {
    return <Screen {...screenProps} title={isNarrow ? undefined : session.title} />;
  }
  // The panel's rounded corners overlap the picture by their radius.
  const visibleHeight = width / ILLUSTRATION_ASPECT_RATIO - radius.sheet;
  return (
    <PictureScreen
      {...screenProps}
      illustration={session.illustration}
      pictureFraction={Math.min(visibleHeight / height, MAX_PICTURE_FRACTION)}
    />
  );
}
