import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { Field, fieldStyles } from './field';
import { typeStyle } from '../primitives/fonts';
import { Row } from '../primitives/stack';
import { DateInput } from '@/services/date-input';
import type { DateInputProps } from '@/services/types';

type DateFieldProps = Pick<DateInputProps, 'value' | 'onChange'> & { error?: string };

const styles = StyleSheet.create((theme) => ({ clear: { marginRight: -theme.space(3.5) } }));

export const DateField = ({ value, error, onChange }: DateFieldProps) => {
    const { t } = useTranslation('newAnalysis');
    const { theme, rt } = useUnistyles();
    const { fontFamily, fontSize } = typeStyle('body');
    return (
        <Field label={t('date')} error={error}>
            <Row style={fieldStyles.control}>
                <DateInput
                    label={t('date')}
                    placeholder={t('datePlaceholder')}
                    value={value}
                    onChange={onChange}
                    scheme={rt.themeName ?? 'dark'}
                    accentColor={theme.colors.accent}
                    style={{ flex: 1, minHeight: theme.size.touch, justifyContent: 'center' }}
                    textStyle={{
                        fontFamily,
                        fontSize,
                        color: value ? theme.colors.text : theme.colors.muted,
                    }}
                />
                {value !== null && (
                    <IconButton
                        kind="bare"
                        icon={X}
                        label={t('clearDate')}
                        onPress={() => onChange(null)}
                        style={styles.clear}
                    />
                )}
            </Row>
        </Field>
    );
};
