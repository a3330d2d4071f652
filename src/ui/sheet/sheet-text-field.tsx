import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../text-field';

interface SheetTextFieldProps extends Omit<TextFieldProps, 'value' | 'inputComponent'> {
  defaultValue: string;
  onChangeText: (text: string) => void;
}

/** Holds its own text: props cross the portal one render late, which would move the caret. */
export function SheetTextField({
  defaultValue,
  onChangeText,
  ...fieldProps
}: SheetTextFieldProps): ReactElement {
  const [text, setText] = useState(defaultValue);
  return (
    <TextField
      {...fieldProps}
      inputComponent={BottomSheetTextInput}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
    />
  );
}
