import { type ReactElement, useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface SheetTextFieldProps extends Omit<TextFieldProps, 'value'> {
  initialValue: string;
  onChangeText: (text: string) => void;
}

/**
 * A `TextField` for a sheet without a form. It holds its own text, as `FormTextField` does: a value
 * from outside crosses the sheet's portal one render late, which would move the cursor to the end.
 */
export function SheetTextField({
  initialValue,
  onChangeText,
  ...fieldProps
}: SheetTextFieldProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  function handleChangeText(text: string): void {
    setValue(text);
    onChangeText(text);
  }

  return <TextField {...fieldProps} value={value} onChangeText={handleChangeText} />;
}
