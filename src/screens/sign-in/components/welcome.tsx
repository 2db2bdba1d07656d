import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Logo } from '@/components/layout/logo';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

const TAPE = { height: 72, ticks: 41, marked: [6, 17, 21, 33] };

const styles = StyleSheet.create((theme) => ({
    welcome: { flexGrow: 1, maxHeight: theme.space(130), paddingVertical: theme.space(5) },
}));

/** A fight as a strip of activity, with a few moments marked. */
const Tape = () => {
    const { colors } = useUnistyles().theme;
    const across = (tick: number) => `${((tick + 0.5) / TAPE.ticks) * 100}%`;
    const rise = (tick: number) => 6 + 26 * Math.abs(Math.sin(tick * 0.9) * Math.cos(tick * 0.23));
    return (
        <Svg aria-hidden width="100%" height={TAPE.height}>
            {range(TAPE.ticks).map((tick) => {
                const marked = TAPE.marked.includes(tick);
                return (
                    <Line
                        key={tick}
                        x1={across(tick)}
                        x2={across(tick)}
                        y1={TAPE.height - 2}
                        y2={marked ? 8 : TAPE.height - rise(tick)}
                        stroke={marked ? colors.accent : colors.line}
                        strokeWidth={3}
                        strokeLinecap="round"
                    />
                );
            })}
            {TAPE.marked.map((tick) => (
                <Circle key={tick} cx={across(tick)} cy={7} r={6} fill={colors.accent} />
            ))}
        </Svg>
    );
};

export const Welcome = () => {
    const { t } = useTranslation('signIn');
    return (
        <Stack gap={6} justify="space-between" style={styles.welcome}>
            <Row gap={3}>
                <Logo size={36} />
                <Text variant="heading">{t('name')}</Text>
            </Row>
            <Stack gap={6}>
                <Tape />
                <Stack gap={3}>
                    <Text role="heading" variant="display">
                        {t('headline')}
                    </Text>
                    <Text tone="muted">{t('pitch')}</Text>
                </Stack>
            </Stack>
        </Stack>
    );
};
