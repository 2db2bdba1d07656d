import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Size } from '@/hooks/use-size';
import type { Still } from '~/analyser/protocol/analyser';
import { jpegUri } from '~/report/jpeg-uri';
import type { Drawing } from '~/report/pictures/picture';

import { DrawingView } from '../report/drawing-view';
import { FILL, Stage } from './stage';

interface StillViewProps {
    /** Absent while it is being decoded. */
    still?: Pick<Still, 'jpegBase64'>;
    draw?(size: Size): Drawing;
}

const WIDESCREEN = { width: 16, height: 9 };

const styles = StyleSheet.create((theme) => ({
    frame: (aspectRatio: number) => ({
        width: '100%',
        aspectRatio,
        borderRadius: theme.radius.tile,
    }),
}));

/** A frame of the video. An upright one gets a square, so that it does not fill the screen. */
export const StillView = ({ still, draw }: StillViewProps) => {
    const [loaded, setLoaded] = useState<Size>();
    const picture = loaded ?? WIDESCREEN;
    return (
        <Stage
            picture={picture}
            style={styles.frame(Math.max(1, picture.width / picture.height))}
            overlay={still && loaded && draw && ((size) => <DrawingView drawing={draw(size)} />)}
        >
            {still && (
                <View aria-hidden style={FILL}>
                    <Image
                        source={jpegUri(still.jpegBase64)}
                        cachePolicy="none"
                        contentFit="contain"
                        style={FILL}
                        onLoad={({ source }) => setLoaded(source)}
                    />
                </View>
            )}
        </Stage>
    );
};
