// Fills the gaps between react-native-web and React Native that the app and its libraries meet.
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  TextInput,
  type TextInputProps,
} from 'react-native';

type RenderTextInput = (props: TextInputProps, ref: unknown) => unknown;
type BackPressHandler = () => boolean | null | undefined;

/** Maps the Escape key to Android's Back button: the newest handler runs first. */
function patchBackHandler(): void {
  const handlers = new Set<BackPressHandler>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: BackPressHandler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  // The capture phase is required because `TextInput` stops the propagation of key events.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key !== 'Escape' || document.querySelector('dialog[open]')) return;
      [...handlers].reverse().some((handler) => handler());
    },
    { capture: true },
  );
}

/** Reports the size of the phone frame, instead of the browser window, as the window size. */
function patchDimensions(): void {
  function applyFrameSize(): void {
    const frame = document.querySelector('#root');
    if (!frame) throw new Error('index.html must contain an element with the id "root"');
    const size = { width: frame.clientWidth, height: frame.clientHeight };
    Object.assign(Dimensions.get('window'), size);
    Object.assign(Dimensions.get('screen'), size);
  }
  applyFrameSize();
  Dimensions.addEventListener('change', applyFrameSize);
}

/** react-native-video leaves `play()` rejections unhandled; the `error` event reports failures. */
function patchMediaPlayback(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playWithoutRejection() {
    return play.call(this).catch(() => undefined);
  };
}

/** react-native-web ignores `submitBehavior`, and reads only the older `blurOnSubmit`. */
function patchSubmitBehavior(): void {
  const { render } = TextInput as unknown as { render: RenderTextInput };
  const renderWithSubmit: RenderTextInput = (props, ref) =>
    render(props.multiline && props.submitBehavior ? { ...props, blurOnSubmit: true } : props, ref);
  Object.assign(TextInput, { render: renderWithSubmit });
}

patchBackHandler();
patchSubmitBehavior();
patchDimensions();
patchMediaPlayback();

// `BottomSheetTextInput` calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser cannot move a screen reader's focus without moving the keyboard focus.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
