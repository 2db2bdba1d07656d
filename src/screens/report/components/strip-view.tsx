import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { DrawingView } from '@/components/report/drawing-view';
import { formatClock } from '~/contract/time';
import { clamp } from '~/engine/pose/geometry';
import { lengthOf } from '~/engine/spans';
import type { StripPicture } from '~/report/pictures/picture';
import type { ColourRole } from '~/report/tokens';

interface StripViewProps {
    strip: StripPicture;
    onOpen(tSec: number): void;
}

const styles = StyleSheet.create((theme) => ({
    lanes: { gap: theme.space(2) },
    lane: { borderRadius: theme.radius.icon, overflow: 'hidden' },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: theme.space(4),
        rowGap: theme.space(1.5),
    },
    swatch: (fill: ColourRole, opacity: number) => ({
        width: theme.space(2.5),
        height: theme.space(2.5),
        borderRadius: 3,
        borderWidth: fill === 'raised' ? 1 : 0,
        borderColor: theme.colors.faint,
        opacity,
        backgroundColor: theme.colors[fill],
    }),
}));

/** Lanes along the fight. A tap opens the time under it, and a key press opens the start. */
export const StripView = ({ strip: { title, stretch, lanes, legend }, onOpen }: StripViewProps) => {
    const { t } = useTranslation('report');
    const area = useRef<View>(null);

    const open = ({ nativeEvent: { pageX } }: GestureResponderEvent) =>
        area.current?.measureInWindow((left, _top, width) =>
            onOpen(stretch.startSec + clamp((pageX - left) / width || 0) * lengthOf(stretch)),
        );

    return (
        <Stack gap={3}>
            <Touchable aria-label={t('openStrip', { title })} onPress={open}>
                <View ref={area} collapsable={false} style={styles.lanes}>
                    {lanes.map(({ label = '', drawing }) => (
                        <Stack key={label} gap={1}>
                            {!!label && <Text variant="caption">{label}</Text>}
                            <View style={styles.lane}>
                                <DrawingView drawing={drawing} stretch />
                            </View>
                        </Stack>
                    ))}
                    <Row justify="space-between">
                        {[stretch.startSec, stretch.endSec].map((tSec, end) => (
                            <Text key={end} variant="caption" tone="muted" tabular>
                                {formatClock(tSec)}
                            </Text>
                        ))}
                    </Row>
                </View>
            </Touchable>
            <View style={styles.legend}>
                {legend.map(({ label, value, fill, opacity = 1 }) => (
                    <Row key={label} gap={1.5} accessible>
                        <View style={styles.swatch(fill, opacity)} />
                        <Text variant="caption" tone="muted">
                            {label}
                        </Text>
                        {!!value && <Text variant="caption">{value}</Text>}
                    </Row>
                ))}
            </View>
        </Stack>
    );
};
