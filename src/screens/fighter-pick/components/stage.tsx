import { sort } from 'd3-array';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Spinner } from '@/components/primitives/spinner';
import { Touchable } from '@/components/primitives/touchable';
import type { FighterPick, PictureBox } from '~/contract/setup';
import { jpegUri } from '~/report/jpeg-uri';

import type { Frame } from '../use-frame';

interface StageProps {
    frame: Frame;
    shape: { width: number; height: number };
    onPick(person: FighterPick): void;
}

/** With fewer, the one box may be two tangled fighters. */
export const PEOPLE_NEEDED = 2;

/** Of the window's height, so that the scrubber shows under an upright video. */
const TALLEST = 0.5;

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

const percent = (fraction: number) => `${fraction * 100}%` as const;
const area = ([left, top, right, bottom]: PictureBox) => (right - left) * (bottom - top);
const place = ([left, top, right, bottom]: PictureBox) => ({
    left: percent(left),
    top: percent(top),
    width: percent(right - left),
    height: percent(bottom - top),
});
const allBut = ([left, top, right, bottom]: PictureBox) =>
    `M0 0H1V1H0Z M${left} ${top}H${right}V${bottom}H${left}Z`;

const styles = StyleSheet.create((theme, rt) => ({
    stage: (aspectRatio: number) => ({
        width: '100%',
        maxWidth: rt.screen.height * TALLEST * aspectRatio,
        aspectRatio,
        alignSelf: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.surface,
    }),
    person: { position: 'absolute', minWidth: theme.size.touch, minHeight: theme.size.touch },
    // At the feet, since the head is what the fighter is known by.
    tick: {
        position: 'absolute',
        bottom: 0,
        left: 0,
        padding: theme.space(1),
        borderTopRightRadius: theme.radius.icon,
        backgroundColor: theme.colors.accent,
    },
}));

const Boxes = ({ people, pick }: { people: FighterPick[]; pick: FighterPick | null }) => {
    const { colors } = useUnistyles().theme;
    return (
        <View aria-hidden style={FILL}>
            {pick && (
                <Svg style={FILL} viewBox="0 0 1 1" preserveAspectRatio="none">
                    <Path
                        d={allBut(pick.box)}
                        fill={colors.stage}
                        fillRule="evenodd"
                        opacity={0.45}
                    />
                </Svg>
            )}
            <Svg style={FILL}>
                {people.map((person, index) => {
                    const { left: x, top: y, ...size } = place(person.box);
                    const outline = { x, y, ...size, rx: 3, fill: 'none' };
                    const picked = person === pick;
                    return (
                        <G key={index} opacity={pick && !picked ? 0.5 : 1}>
                            <Rect {...outline} stroke={colors.scrim} strokeWidth={4} />
                            <Rect
                                {...outline}
                                stroke={picked ? colors.accent : colors.onStage}
                                strokeWidth={picked ? 3 : 2}
                            />
                        </G>
                    );
                })}
            </Svg>
        </View>
    );
};

export const Stage = ({ frame, shape, onPick }: StageProps) => {
    const { t } = useTranslation('fighterPick');
    const { still, previewUri, people, pick } = frame;
    const uri = previewUri ?? (still && jpegUri(still.jpegBase64));
    const fromLeft = sort(people ?? [], ({ box }) => box[0] + box[2]);
    // The small lie over the large, so that everyone can be tapped.
    const largestFirst = sort(fromLeft, ({ box }) => -area(box));

    return (
        <View style={styles.stage(shape.width / shape.height)}>
            {uri ? (
                <Image
                    accessibilityLabel={t('picture')}
                    source={{ uri }}
                    cachePolicy="none"
                    style={FILL}
                />
            ) : (
                frame.searching && <Spinner />
            )}
            <Boxes people={fromLeft} pick={pick} />
            {fromLeft.length >= PEOPLE_NEEDED && (
                <View role="radiogroup" aria-label={t('people')} style={FILL}>
                    {fromLeft.map((person, index) => (
                        <Touchable
                            key={index}
                            role="radio"
                            aria-checked={person === pick}
                            aria-label={t('person', { place: index + 1, total: fromLeft.length })}
                            onPress={() => onPick(person)}
                            style={[
                                styles.person,
                                { ...place(person.box), zIndex: largestFirst.indexOf(person) },
                            ]}
                        >
                            {person === pick && (
                                <View style={styles.tick}>
                                    <Icon as={Check} size={14} tone="onAccent" />
                                </View>
                            )}
                        </Touchable>
                    ))}
                </View>
            )}
        </View>
    );
};
