import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatClock } from '~/contract/time';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface TimeChipProps {
    tSec: number;
    onAccent?: boolean;
    onPress(): void;
}

const styles = StyleSheet.create((theme) => ({
    target: { minHeight: theme.size.touch, justifyContent: 'center' },
    pill: (onAccent: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1),
        paddingLeft: theme.space(2),
        paddingRight: theme.space(2.5),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: onAccent ? theme.colors.onAccent : theme.colors.accentSoft,
    }),
}));

export const TimeChip = ({ tSec, onAccent = false, onPress }: TimeChipProps) => {
    const { t } = useTranslation('components');
    const time = formatClock(tSec);
    const tone = onAccent ? 'onStage' : 'accentText';
    return (
        <Touchable aria-label={t('playAt', { time })} onPress={onPress} style={styles.target}>
            <View style={styles.pill(onAccent)}>
                <Icon as={Play} size={11} tone={tone} filled />
                <Text variant="label" tone={tone} tabular>
                    {time}
                </Text>
            </View>
        </Touchable>
    );
};
