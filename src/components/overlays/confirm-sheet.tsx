import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Question } from '@/hooks/use-confirm';

import { Button } from '../buttons/button';
import { Stack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
    open: boolean;
    question: Question;
    onAnswer(agreed: boolean): void;
}

const styles = StyleSheet.create((theme) => ({ words: { padding: theme.space(3) } }));

export const ConfirmSheet = ({ open, question, onAnswer }: ConfirmSheetProps) => {
    const { t } = useTranslation('components');
    return (
        <Sheet bare open={open} title={question.title} onClose={() => onAnswer(false)}>
            <Stack gap={2} style={styles.words}>
                <Text role="heading" variant="heading" center>
                    {question.title}
                </Text>
                <Text tone="muted" center>
                    {question.message}
                </Text>
            </Stack>
            <Stack gap={1}>
                <Button
                    kind={question.safe ? 'primary' : 'danger'}
                    label={question.confirmLabel}
                    onPress={() => onAnswer(true)}
                />
                <Button
                    kind="quiet"
                    label={question.cancelLabel ?? t('cancel')}
                    onPress={() => onAnswer(false)}
                />
            </Stack>
        </Sheet>
    );
};
