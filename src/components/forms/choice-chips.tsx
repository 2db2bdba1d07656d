import { StyleSheet } from 'react-native-unistyles';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { Field, type FieldProps } from './field';

interface ChoiceChipsProps<Value> extends FieldProps {
    options: readonly { value: Value; label: string }[];
    value: Value | null | undefined;
    onChange(value: Value): void;
}

const styles = StyleSheet.create((theme) => ({
    chip: (chosen: boolean) => ({
        minHeight: theme.size.touch,
        justifyContent: 'center',
        paddingHorizontal: theme.space(4),
        borderRadius: theme.radius.pill,
        backgroundColor: chosen ? theme.colors.inverse : theme.colors.raised,
    }),
}));

export const ChoiceChips = <Value extends string | number>({
    options,
    value,
    onChange,
    ...field
}: ChoiceChipsProps<Value>) => (
    <Field {...field}>
        <Row role="radiogroup" aria-label={field.label} gap={2} wrap>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={styles.chip(chosen)}
                    >
                        <Text variant="label" tone={chosen ? 'onInverse' : 'text'}>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    </Field>
);
