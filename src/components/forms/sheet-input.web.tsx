import { TextInput, type TextInputProps } from 'react-native';

/**
 * The sheet's own input throws in a browser. `autoFocus` would scroll to the sheet while it is still
 * below the screen, so the dialog gives the focus.
 */
export const SheetInput = (props: TextInputProps) => <TextInput {...props} autoFocus={false} />;
