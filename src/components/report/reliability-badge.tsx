import { range } from 'd3-array';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Reliability } from '~/contract/report';
import { RELIABILITY, RELIABILITY_BARS } from '~/report/labels';
import type { ColourRole } from '~/report/tokens';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface ReliabilityBadgeProps {
    reliability: Reliability;
    /** The word alone, where there is no room for the phrase. */
    short?: boolean;
    large?: boolean;
    tone?: ColourRole;
}

const styles = StyleSheet.create((theme) => ({
    bar: (place: number, filled: boolean, tone: ColourRole) => ({
        width: 3,
        height: 6 + place * 3,
        borderRadius: 1,
        opacity: filled ? 1 : 0.25,
        backgroundColor: theme.colors[tone],
    }),
}));

export const ReliabilityBadge = (props: ReliabilityBadgeProps) => {
    const { reliability, short, large, tone = 'text' } = props;
    const { word, phrase, bars } = RELIABILITY[reliability];
    return (
        <Row gap={1.5}>
            <Row gap={0.5} align="flex-end">
                {range(RELIABILITY_BARS).map((place) => (
                    <View key={place} style={styles.bar(place, place < bars, tone)} />
                ))}
            </Row>
            <Text variant={large ? 'label' : 'caption'} tone={tone}>
                {short ? word : phrase}
            </Text>
        </Row>
    );
};
