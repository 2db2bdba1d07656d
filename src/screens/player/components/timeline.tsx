import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { useSize } from '@/hooks/use-size';
import { formatClock } from '~/contract/time';
import { circlePath, rectPath } from '~/report/pictures/picture';

import { timeScale, TRACK_INSET } from '../helpers/markers';
import { SKIP_SEC, type Playback } from '../helpers/playback';

export interface Markers {
    notes: number[];
    findings: number[];
    /** Of the finding that is being watched. */
    examples: number[];
}

interface TimelineProps {
    playback: Playback;
    durationSec: number;
    markers: Markers;
}

const HEIGHT = 52;
const TRACK = { y: 16, height: 30 };
const PIN = { y: 5, radius: 4 };
const ADJUSTABLE = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({ timeline: { height: HEIGHT, cursor: 'pointer' } });

const tick = (width: number, height: number) => (x: number) =>
    rectPath(x - width / 2, TRACK.y + (TRACK.height - height) / 2, width, height);

const pin = (x: number) =>
    circlePath(x, PIN.y, PIN.radius) + rectPath(x - 1, PIN.y + PIN.radius, 2, TRACK.y - PIN.y);

const Playhead = ({ playback, toX }: { playback: Playback; toX(tSec: number): number }) => {
    const { colors } = useUnistyles().theme;
    const x = useStore(playback.state, ({ tSec }) => Math.round(toX(tSec) * 2) / 2);
    return (
        <Rect
            x={x - 3}
            y={TRACK.y - 5}
            width={6}
            height={TRACK.height + 10}
            rx={3}
            fill={colors.text}
            stroke={colors.page}
            strokeWidth={2}
        />
    );
};

export const Timeline = ({ playback, durationSec, markers }: TimelineProps) => {
    const { t } = useTranslation('player');
    const { colors } = useUnistyles().theme;
    const { haptics } = useServices();
    const [{ width }, onLayout] = useSize();
    const second = useStore(playback.state, ({ tSec }) => Math.floor(tSec));
    const scale = timeScale(width, durationSec);

    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(3)
        .onStart(() => haptics.tick())
        .onUpdate(({ x }) => playback.freezeAt(scale.toSec(x)));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onEnd(({ x }) =>
            playback.seek(scale.snap(x, [...markers.notes, ...markers.examples]) ?? scale.toSec(x)),
        );
    const path = (times: number[], shape: (x: number) => string) =>
        scale.places(times).map(shape).join('');

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                accessible
                collapsable={false}
                role="slider"
                tabIndex={0}
                aria-label={t('timeline')}
                aria-valuemin={0}
                aria-valuemax={Math.floor(durationSec)}
                aria-valuenow={second}
                aria-valuetext={formatClock(second)}
                accessibilityActions={ADJUSTABLE}
                onAccessibilityAction={({ nativeEvent }) =>
                    playback.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
                }
                onLayout={onLayout}
                style={styles.timeline}
            >
                {width > 0 && (
                    <Svg aria-hidden width="100%" height={HEIGHT}>
                        <Rect {...TRACK} width={width} rx={TRACK_INSET} fill={colors.raised} />
                        <Path
                            testID="finding-markers"
                            d={path(markers.findings, tick(1.5, 10))}
                            fill={colors.faint}
                        />
                        <Path d={path(markers.examples, tick(3, 20))} fill={colors.accent} />
                        <Path
                            testID="note-markers"
                            d={path(markers.notes, pin)}
                            fill={colors.text}
                        />
                        <Playhead playback={playback} toX={scale.toX} />
                    </Svg>
                )}
            </View>
        </GestureDetector>
    );
};
