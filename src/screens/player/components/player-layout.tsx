import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Page } from '@/components/layout/frame';
import type { Size } from '@/hooks/use-size';

import { HAS_KEYS } from '../hooks/use-keys';
import { KeyHints } from './key-hints';

interface PlayerLayoutProps {
    picture: Size;
    header: ReactNode;
    stage: ReactNode;
    controls: ReactNode;
    list: ReactNode;
}

/** An upright video takes at most this share of an upright screen. */
const TALLEST_STAGE = 0.42;
const SIDE_WIDTH = 360;
/** Under this height, as on a phone on its side, the video has its column to itself. */
const ROOMY_HEIGHT = 560;

const styles = StyleSheet.create((theme) => ({
    frame: (beside: boolean) => ({ flex: 1, flexDirection: beside ? 'row' : 'column' }),
    fill: { flex: 1 },
    fitted: (height: number) => ({ height }),
    inset: {
        marginHorizontal: theme.space(4),
        borderRadius: theme.radius.tile,
        overflow: 'hidden',
    },
    side: (roomy: boolean) => ({
        width: SIDE_WIDTH + (roomy ? theme.space(10) : 0),
        paddingTop: roomy ? theme.space(16) : 0,
    }),
}));

/** The stage keeps its place in the tree in every arrangement, so a turn of the phone plays on. */
export const PlayerLayout = ({ picture, header, stage, controls, list }: PlayerLayoutProps) => {
    const { width, height } = useUnistyles().rt.screen;
    const beside = width > height && width > 1.7 * SIDE_WIDTH;
    const roomy = beside && height >= ROOMY_HEIGHT;
    const cramped = beside && !roomy;
    const stageHeight = Math.min((width * picture.height) / picture.width, height * TALLEST_STAGE);
    return (
        <Page>
            <View style={styles.frame(beside)}>
                <View style={beside && styles.fill}>
                    {!cramped && header}
                    <View
                        style={[
                            beside ? styles.fill : styles.fitted(stageHeight),
                            roomy && styles.inset,
                        ]}
                    >
                        {stage}
                    </View>
                    {!cramped && controls}
                    {roomy && HAS_KEYS && <KeyHints />}
                </View>
                <View style={beside ? styles.side(roomy) : styles.fill}>
                    {cramped && header}
                    {cramped && controls}
                    {list}
                </View>
            </View>
        </Page>
    );
};
