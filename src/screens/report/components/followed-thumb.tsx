import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { DrawingView } from '@/components/report/drawing-view';
import { FILL } from '@/components/stage/stage';
import { drawTarget } from '@/helpers/draw-moment';
import type { Still } from '~/analyser/protocol/analyser';
import type { PictureBox, Sighting } from '~/contract/setup';
import { formatClock } from '~/contract/time';
import { clamp } from '~/engine/pose/geometry';
import { jpegUri } from '~/report/jpeg-uri';

interface FollowedThumbProps {
    sighting: Sighting;
    still?: Still;
    onPress(): void;
}

const TILE = { width: 84, height: 112 };
/** The share of the tile that the fighter fills. */
const FILLED = { usually: 0.72, atMost: 0.86 };

/** Brings a place towards the tile's middle. A picture that is smaller than the tile is centred. */
const offsetFor = (middle: number, picture: number, tile: number) =>
    picture < tile ? (tile - picture) / 2 : clamp(tile / 2 - middle * picture, tile - picture, 0);

/** Where the whole picture lies, so that the tile shows all of the fighter, and is covered if it can be. */
const placePicture = ([left, top, right, bottom]: PictureBox, aspectRatio: number) => {
    const fitting = Math.min(
        TILE.height / (bottom - top),
        TILE.width / (right - left) / aspectRatio,
    );
    const covering = Math.max(TILE.height, TILE.width / aspectRatio);
    const height = clamp(covering, fitting * FILLED.usually, fitting * FILLED.atMost);
    const width = height * aspectRatio;
    return {
        width,
        height,
        left: offsetFor((left + right) / 2, width, TILE.width),
        top: offsetFor((top + bottom) / 2, height, TILE.height),
    };
};

const styles = StyleSheet.create((theme) => ({
    thumb: { gap: theme.space(1) },
    tile: {
        ...TILE,
        overflow: 'hidden',
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.raised,
    },
    layer: { position: 'absolute', inset: 0 },
}));

export const FollowedThumb = ({ sighting, still, onPress }: FollowedThumbProps) => {
    const { t } = useTranslation('report');
    const time = formatClock(sighting.tSec);
    const place = still && placePicture(sighting.box, still.width / still.height);
    return (
        <Touchable aria-label={t('followed.at', { time })} onPress={onPress} style={styles.thumb}>
            <View aria-hidden style={styles.tile}>
                {place && (
                    <View style={place}>
                        <Image source={jpegUri(still.jpegBase64)} cachePolicy="none" style={FILL} />
                        <View style={styles.layer}>
                            <DrawingView drawing={drawTarget(sighting.box, place)} />
                        </View>
                    </View>
                )}
            </View>
            <Text variant="caption" tone="muted" center tabular>
                {time}
            </Text>
        </Touchable>
    );
};
