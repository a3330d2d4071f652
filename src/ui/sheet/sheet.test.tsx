import { render, screen } from '@testing-library/react-native';

import { HelpContext } from '../help-button';
import { ToastProvider } from '../toast/toast-provider';
import { Sheet } from './sheet';
import { SheetProvider } from './sheet-provider';
import { SheetTextField } from './sheet-text-field';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function NoteSheet({ note }) {
  return (
    <HelpContext value={jest.fn()}>
      <ToastProvider>
        <SheetProvider>
          <Sheet key={note} title="Edit note" onClose={jest.fn()}>
            <SheetTextField label="Note" defaultValue={note} onChangeText={jest.fn()} />
          </Sheet>
        </SheetProvider>
      </ToastProvider>
    </HelpContext>
  );
}

test('inherits no state from the sheet that it replaces', () => {
  render(<NoteSheet note="first" />);
  screen.rerender(<NoteSheet note="second" />);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('second');
});

test('confines VoiceOver to its content', () => {
  render(<NoteSheet note="first" />);
  expect(screen.getByLabelText('Edit note')).toHaveProp('accessibilityViewIsModal', true);
});
