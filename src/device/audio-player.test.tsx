import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';

import { AudioPlayer } from './audio-player';

const mockVideo = { seek: jest.fn(), pause: jest.fn(), getCurrentPosition: jest.fn() };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-video', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => mockVideo);
    return <View testID="video" {...props} />;
  }
  return { Video };
});

let props;

function getVideoProps() {
  return screen.getByTestId('video', { includeHiddenElements: true }).props;
}

function emitEvent(name, payload) {
  act(() => getVideoProps()[name](payload));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
  props = {
    ref: createRef(),
    source: 7,
    isPlaying: true,
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onPlayingChange: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<AudioPlayer {...props} />);
});

afterEach(() => jest.useRealTimers());

describe('configuration', () => {
  test('plays in the background and in silent mode, and lets the screen sleep', () => {
    expect(getVideoProps()).toMatchObject({
      playInBackground: true,
      playWhenInactive: true,
      ignoreSilentSwitch: 'ignore',
      showNotificationControls: true,
      preventsDisplaySleepDuringVideoPlayback: false,
    });
  });

  test('passes the asset with neutral lock-screen metadata', () => {
    expect(getVideoProps().source).toEqual({
      uri: 7,
      metadata: { title: 'Guided audio', artist: 'Wellbeing' },
    });
  });

  test('keeps the source object across renders', () => {
    const { source } = getVideoProps();
    screen.rerender(<AudioPlayer {...props} isPlaying={false} />);
    expect(getVideoProps().source).toBe(source);
  });

  test.each([true, false])('maps isPlaying %s to the paused prop', (isPlaying) => {
    screen.rerender(<AudioPlayer {...props} isPlaying={isPlaying} />);
    expect(getVideoProps().paused).toBe(!isPlaying);
  });

  test('is hidden from screen readers', () => {
    expect(screen.queryByTestId('video')).toBeNull();
  });
});

describe('loading', () => {
  test('reports an error when nothing loads within ten seconds, despite re-rendering', () => {
    advanceTime(9_999);
    screen.rerender(<AudioPlayer {...props} onError={() => props.onError()} />);
    expect(props.onError).not.toHaveBeenCalled();
    advanceTime(1);
    expect(props.onError).toHaveBeenCalledTimes(1);
  });

  test('cancels the timeout on load', () => {
    emitEvent('onLoad', { duration: 200 });
    advanceTime(10_000);
    expect(props.onError).not.toHaveBeenCalled();
  });

  test('restarts the timeout for another source', () => {
    emitEvent('onLoad', { duration: 200 });
    screen.rerender(<AudioPlayer {...props} source={8} />);
    advanceTime(10_000);
    expect(props.onError).toHaveBeenCalledTimes(1);
  });

  test('reports a native error once, whatever its payload', () => {
    emitEvent('onError', 'bare string');
    advanceTime(10_000);
    expect(props.onError.mock.calls).toEqual([[]]);
  });
});

describe('playback', () => {
  beforeEach(() => emitEvent('onLoad', { duration: 200 }));

  test('reports the duration', () => {
    expect(props.onLoad).toHaveBeenCalledWith(200);
  });

  test('reports the position', () => {
    emitEvent('onProgress', { currentTime: 12.5 });
    expect(props.onProgress).toHaveBeenCalledWith(12.5);
  });

  test('reports the end', () => {
    emitEvent('onEnd');
    expect(props.onEnd).toHaveBeenCalled();
  });

  test.each([
    [-15, 0],
    [30, 30],
    [215, 200],
  ])('clamps a seek to %d at %d seconds', (positionSec, expectedSec) => {
    props.ref.current.seek(positionSec);
    expect(mockVideo.seek).toHaveBeenCalledWith(expectedSec);
  });

  test.each([
    ['headphones are unplugged', 'onAudioBecomingNoisy', undefined],
    ['a call takes the audio focus', 'onAudioFocusChanged', { hasAudioFocus: false }],
  ])('pauses without a prop change when %s', (_description, eventName, payload) => {
    emitEvent(eventName, payload);
    expect(mockVideo.pause).toHaveBeenCalled();
    expect(props.onPlayingChange).toHaveBeenCalledWith(false);
  });

  test('does not resume when the audio focus returns', () => {
    emitEvent('onAudioFocusChanged', { hasAudioFocus: true });
    expect(props.onPlayingChange).not.toHaveBeenCalled();
  });

  test.each([
    ['reports a native pause', { isPlaying: false, isSeeking: false }, [[false]]],
    ['ignores the stop during a seek', { isPlaying: false, isSeeking: true }, []],
    ['reports a start after a paused seek', { isPlaying: true, isSeeking: true }, [[true]]],
  ])('%s', (_description, state, expectedCalls) => {
    emitEvent('onPlaybackStateChanged', state);
    expect(props.onPlayingChange.mock.calls).toEqual(expectedCalls);
  });

  test('reports the native position on return to the foreground', async () => {
    mockVideo.getCurrentPosition.mockResolvedValue(150);
    const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => emitStatus('active'));
    expect(props.onProgress).toHaveBeenCalledWith(150);
  });
});

describe('after another screen covered it', () => {
  function coverAndReturn() {
    for (const isFocused of [false, true]) {
      useIsFocused.mockReturnValue(isFocused);
      screen.rerender(<AudioPlayer {...props} isPlaying={false} />);
    }
  }

  if (Platform.OS === 'android') {
    test('creates a native player at the last position, in milliseconds', () => {
      emitEvent('onProgress', { currentTime: 12.5 });
      coverAndReturn();
      expect(getVideoProps().source.startPosition).toBe(12_500);
    });
  } else {
    test('keeps the native player', () => {
      const { source } = getVideoProps();
      coverAndReturn();
      expect(getVideoProps().source).toBe(source);
    });
  }
});
