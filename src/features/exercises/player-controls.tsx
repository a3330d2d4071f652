import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { formatDuration } from '../../domain/dates';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { maxFontScale, radius, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import type { Playback } from './use-playback';

const SKIP_SEC = 15;
const PLAY_BUTTON_SIZE = 76;
const SAVED_MESSAGE = 'Saved to your practice';

const SKIPS = {
  back: { label: `Back ${SKIP_SEC} seconds`, icon: RotateCcw, offsetSec: -SKIP_SEC },
  forward: { label: `Forward ${SKIP_SEC} seconds`, icon: RotateCw, offsetSec: SKIP_SEC },
};

interface SkipButtonProps {
  direction: keyof typeof SKIPS;
  playback: Playback;
}

function SkipButton({ direction, playback }: SkipButtonProps): ReactElement {
  const styles = useStyles();
  const { label, icon: Glyph, offsetSec } = SKIPS[direction];
  const isLoading = playback.status === 'loading';
  return (
    <Touchable
      role="button"
      label={label}
      isRepeatable
      disabled={isLoading}
      onPress={() => playback.skipBy(offsetSec)}
      style={[styles.skipButton, isLoading && styles.disabled]}
    >
      <Glyph aria-hidden color={useColors().text} size={size.minTouchTarget} strokeWidth={1.4} />
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.skipLabel}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

function PlayButton({ playback }: { playback: Playback }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { status, isPlaying, setPlaying } = playback;
  const isLoading = status === 'loading';
  const actionLabel = isPlaying ? 'Pause' : 'Play';
  return (
    <Touchable
      role="button"
      label={isLoading ? 'Loading' : actionLabel}
      disabled={isLoading}
      aria-busy={isLoading}
      onPress={() => setPlaying(!isPlaying)}
      style={styles.playButton}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon icon={isPlaying ? Pause : Play} color="onPrimary" size={30} isFilled />
      )}
    </Touchable>
  );
}

function TimeLabel({ timeSec }: { timeSec: number }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={maxFontScale.bar}
      style={useStyles().time}
    >
      {formatDuration(timeSec)}
    </Text>
  );
}

function SavedLabel(): ReactElement {
  useAnnouncement(SAVED_MESSAGE);
  return (
    <Row gap="xs">
      <Icon icon={Check} color="primary" size={14} />
      <Text variant="caption" color="primary" maxFontSizeMultiplier={maxFontScale.bar}>
        {SAVED_MESSAGE}
      </Text>
    </Row>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  isSaved: boolean;
}

export function PlayerControls({ playback, isSaved }: PlayerControlsProps): ReactElement {
  const styles = useStyles();
  const { positionSec, durationSec } = playback;
  return (
    <Column gap="sm">
      <ProgressBar label="Time played" value={positionSec} max={durationSec} />
      <Row gap="sm" justify="space-between">
        <TimeLabel timeSec={positionSec} />
        {isSaved && <SavedLabel />}
        <TimeLabel timeSec={durationSec} />
      </Row>
      <Row gap="xxl" justify="center" style={styles.buttons}>
        <SkipButton direction="back" playback={playback} />
        <PlayButton playback={playback} />
        <SkipButton direction="forward" playback={playback} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { paddingVertical: spacing.sm },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  skipButton: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute' },
  disabled: { opacity: 0.3 },
  time: { fontVariant: ['tabular-nums'] },
}));
