import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { formatClock } from '~/contract/time';

import { RATES, type Playback } from '../helpers/playback';
import { Timeline, type Markers } from './timeline';

interface ControlsProps {
    playback: Playback;
    durationSec: number;
    markers: Markers;
    onAddNote(): void;
}

const styles = StyleSheet.create((theme) => ({
    controls: { paddingHorizontal: theme.space(4), paddingVertical: theme.space(3) },
    speeds: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
    speed: (chosen: boolean) => ({
        minWidth: theme.size.touch,
        minHeight: theme.size.touch,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.space(2),
        borderRadius: theme.radius.pill,
        borderWidth: 1,
        borderColor: chosen ? theme.colors.text : 'transparent',
    }),
}));

const Clock = ({ playback, durationSec }: Pick<ControlsProps, 'playback' | 'durationSec'>) => {
    const hundredths = useStore(playback.state, ({ tSec }) => Math.floor(tSec * 100 + 0.01));
    return (
        <Row gap={1.5} align="baseline">
            <Text role="timer" variant="figure" tabular>
                {formatClock(hundredths / 100)}
                <Text variant="label" tone="muted" tabular>
                    {`.${String(hundredths % 100).padStart(2, '0')}`}
                </Text>
            </Text>
            <Text variant="small" tone="muted" tabular>
                {`/ ${formatClock(durationSec)}`}
            </Text>
        </Row>
    );
};

export const Controls = ({ playback, durationSec, markers, onAddNote }: ControlsProps) => {
    const { t } = useTranslation('player');
    const playing = useStore(playback.state, (state) => state.playing);
    const rate = useStore(playback.state, (state) => state.rate);
    return (
        <Stack gap={1} style={styles.controls}>
            <Row gap={2} justify="space-between" wrap>
                <Clock playback={playback} durationSec={durationSec} />
                <Button size="small" icon={Pencil} label={t('note.add')} onPress={onAddNote} />
            </Row>
            <Timeline playback={playback} durationSec={durationSec} markers={markers} />
            <Row gap={2} justify="space-between" wrap>
                <Row role="radiogroup" aria-label={t('speed')} style={styles.speeds}>
                    {RATES.map((each) => (
                        <Touchable
                            key={each}
                            role="radio"
                            aria-checked={each === rate}
                            onPress={() => playback.setRate(each)}
                            style={styles.speed(each === rate)}
                        >
                            <Text variant="label" tone={each === rate ? 'text' : 'muted'}>
                                {`${each}×`}
                            </Text>
                        </Touchable>
                    ))}
                </Row>
                <Row gap={2}>
                    <IconButton
                        icon={StepBack}
                        label={t('previousFrame')}
                        onPress={() => playback.step(-1)}
                    />
                    <IconButton
                        kind="accent"
                        large
                        filled
                        icon={playing ? Pause : Play}
                        label={t(playing ? 'pause' : 'play')}
                        onPress={playback.toggle}
                    />
                    <IconButton
                        icon={StepForward}
                        label={t('nextFrame')}
                        onPress={() => playback.step(1)}
                    />
                </Row>
            </Row>
        </Stack>
    );
};
