jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The shipped mock renders neither the handle nor the footer, and never calls onClose.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = require('react');
  const shippedMock = require('@gorhom/bottom-sheet/mock');

  class BottomSheet extends shippedMock.default {
    close() {
      this.props.onClose();
    }

    render() {
      const { handleComponent, children, footerComponent } = this.props;
      const handle = createElement(handleComponent);
      return createElement(Fragment, null, handle, children, createElement(footerComponent));
    }
  }

  return {
    ...shippedMock,
    __esModule: true,
    default: BottomSheet,
    BottomSheetFooter: ({ children }) => children,
  };
});
