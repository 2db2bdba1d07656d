import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { typeStyle } from '../primitives/fonts';
import { Field, fieldStyles, type FieldProps } from './field';
import { SheetInput } from './sheet-input';

interface TextFieldProps extends FieldProps, TextInputProps {
    inSheet?: boolean;
    ref?: Ref<TextInput>;
}

const styles = StyleSheet.create((theme) => ({
    frame: { paddingHorizontal: 0 },
    focused: { borderColor: theme.colors.text },
    invalid: { borderColor: theme.colors.danger },
}));

export const TextField = ({ label, error, hint, inSheet, ref, ...input }: TextFieldProps) => {
    const { theme } = useUnistyles();
    const [focused, setFocused] = useState(false);
    const { fontFamily, fontSize } = typeStyle('body');
    const shared: TextInputProps = {
        'aria-label': label,
        placeholderTextColor: theme.colors.muted,
        selectionColor: theme.colors.accent,
        ...input,
        onFocus: (event) => {
            setFocused(true);
            input.onFocus?.(event);
        },
        onBlur: (event) => {
            setFocused(false);
            input.onBlur?.(event);
        },
        // A plain object, because the sheet's input is a third-party view. The frame shows focus.
        style: {
            fontFamily,
            fontSize,
            color: theme.colors.text,
            minHeight: input.multiline ? theme.space(30) : theme.size.control - 2,
            maxHeight: theme.space(50),
            paddingHorizontal: theme.space(5),
            paddingVertical: theme.space(input.multiline ? 4 : 2),
            textAlignVertical: input.multiline ? 'top' : 'center',
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
    };
    return (
        <Field label={label} error={error} hint={hint}>
            <View
                style={[
                    fieldStyles.control,
                    styles.frame,
                    focused && styles.focused,
                    !!error && styles.invalid,
                ]}
            >
                {inSheet ? <SheetInput {...shared} /> : <TextInput ref={ref} {...shared} />}
            </View>
        </Field>
    );
};
