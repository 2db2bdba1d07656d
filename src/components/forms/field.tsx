import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Stack } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface FieldProps {
    label: string;
    error?: string;
    hint?: string;
}

export const fieldStyles = StyleSheet.create((theme) => ({
    control: {
        minHeight: theme.size.control,
        justifyContent: 'center',
        paddingHorizontal: theme.space(5),
        borderRadius: theme.size.control / 2,
        borderWidth: 1,
        borderColor: theme.colors.line,
        backgroundColor: theme.colors.surface,
    },
}));

export const Field = ({ label, error, hint, children }: FieldProps & { children: ReactNode }) => (
    <Stack gap={2}>
        <Text variant="label" tone="muted">
            {label}
        </Text>
        {children}
        {!!error && (
            <Text role="alert" variant="caption" tone="danger">
                {error}
            </Text>
        )}
        {!error && !!hint && (
            <Text variant="caption" tone="muted">
                {hint}
            </Text>
        )}
    </Stack>
);
