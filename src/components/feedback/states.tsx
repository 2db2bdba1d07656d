import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { Spinner } from '../primitives/spinner';
import { Stack } from '../primitives/stack';
import { Text } from '../primitives/text';

export interface Action {
    label: string;
    busy?: boolean;
    onPress(): void;
}

interface EmptyStateProps {
    title: string;
    message?: string;
    action?: Action;
}

interface ErrorStateProps {
    title?: string;
    message: string;
    onRetry?(): void;
}

const styles = StyleSheet.create((theme) => ({
    state: {
        flexGrow: 1,
        alignSelf: 'center',
        maxWidth: theme.space(100),
        padding: theme.space(6),
    },
}));

export const EmptyState = ({ title, message, action }: EmptyStateProps) => (
    <Stack gap={5} align="center" justify="center" style={styles.state}>
        <Stack gap={2}>
            <Text role="heading" variant="heading" center>
                {title}
            </Text>
            {!!message && (
                <Text tone="muted" center>
                    {message}
                </Text>
            )}
        </Stack>
        {action && <Button {...action} />}
    </Stack>
);

export const LoadingState = ({ label }: { label?: string }) => (
    <Stack gap={3} align="center" justify="center" style={styles.state}>
        <Spinner />
        {!!label && (
            <Text variant="small" tone="muted" center>
                {label}
            </Text>
        )}
    </Stack>
);

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps) => {
    const { t } = useTranslation('components');
    return (
        <EmptyState
            title={title ?? t('failed')}
            message={message}
            action={onRetry && { label: t('retry'), onPress: () => onRetry() }}
        />
    );
};
