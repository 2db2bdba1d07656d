import { max, tickStep } from 'd3-array';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useUnistyles } from 'react-native-unistyles';

import { typeStyle } from '@/components/primitives/fonts';
import { Text } from '@/components/primitives/text';
import { useSize } from '@/hooks/use-size';
import { WORDS } from '~/report/labels';
import { formatPace, PUNCH_WORDS, type PhaseColumn } from '~/report/punch-table';

import { useOpenPlayer } from '../hooks/use-open-report';
import { TitledCard } from './titled-card';

const HEIGHT = 180;
const BANDS = 4;
const AXIS_WIDTH = 28;
const LABEL_HEIGHT = 18;
/** With more phases than fit at this width each, the chart scrolls. */
const NARROWEST_SLOT = 34;
const WIDEST_BAR = 64;
/** Room above the tallest bar for its figure. */
const HEADROOM = 1.12;

export const PaceChart = ({ columns }: { columns: PhaseColumn[] }) => {
    const { theme, rt } = useUnistyles();
    const { colors, radius, space } = theme;
    const { openAt } = useOpenPlayer();
    const [{ width }, onLayout] = useSize();

    const axisWidth = AXIS_WIDTH * rt.fontScale;
    const plotWidth = width - axisWidth;
    const slot = Math.max(NARROWEST_SLOT, plotWidth / columns.length);
    const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
    const top = Math.max(BANDS, (max(columns, ({ perMinute }) => perMinute) ?? 0) * HEADROOM);
    const step = tickStep(0, top, BANDS);
    const axisText = { ...typeStyle('caption'), color: colors.muted };
    const spoken = columns.map(
        ({ label, perMinute }) =>
            `${label}: ${perMinute === null ? WORDS.notSeen : formatPace(perMinute)}`,
    );
    const bars = columns.map(({ shortLabel, barelySeen, perMinute, startSec }) => ({
        label: shortLabel,
        frontColor: barelySeen ? colors.faint : colors.accent,
        value: perMinute ?? 0,
        onPress: () => openAt(startSec),
        topLabelComponent: () => (
            <Text variant="label" center>
                {perMinute === null ? PUNCH_WORDS.unseen : formatPace(perMinute)}
            </Text>
        ),
    }));
    const footnotes = [
        columns.some(({ perMinute }) => perMinute === null) && PUNCH_WORDS.unseenKey,
        columns.some(({ barelySeen }) => barelySeen) && PUNCH_WORDS.barelySeenKey,
    ];

    return (
        <TitledCard title={PUNCH_WORDS.pace} footnote={footnotes.filter(Boolean).join(' ')}>
            <View accessible role="figure" aria-label={spoken.join(', ')} onLayout={onLayout}>
                {width > 0 && (
                    <BarChart
                        data={bars}
                        width={plotWidth}
                        height={HEIGHT}
                        barWidth={barWidth}
                        spacing={slot - barWidth}
                        initialSpacing={space(1.5)}
                        endSpacing={0}
                        disableScroll={slot > NARROWEST_SLOT}
                        barBorderTopLeftRadius={radius.icon}
                        barBorderTopRightRadius={radius.icon}
                        stepValue={step}
                        noOfSections={Math.ceil(top / step)}
                        rulesType="solid"
                        rulesColor={colors.raised}
                        xAxisColor={colors.line}
                        xAxisLabelTextStyle={axisText}
                        xAxisLabelsHeight={LABEL_HEIGHT * rt.fontScale}
                        yAxisThickness={0}
                        yAxisLabelWidth={axisWidth}
                        yAxisTextStyle={axisText}
                    />
                )}
            </View>
        </TitledCard>
    );
};
