import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Analysis } from '@/crud/records';
import { useWorkspace } from '@/hooks/use-workspace';
import type { PictureBox } from '~/contract/setup';

import { Icon } from '../primitives/icon';

interface PictureProps {
    uri: string | null | undefined;
    /** Whose head to keep in view when the picture is cropped. */
    focus?: PictureBox;
    style: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create((theme) => ({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.raised,
    },
}));

/** A frame of a video that fills its tile. */
export const Picture = ({ uri, focus, style }: PictureProps) => (
    <View aria-hidden style={[styles.tile, style]}>
        {uri ? (
            <Image
                source={{ uri }}
                recyclingKey={uri}
                cachePolicy="memory"
                contentPosition={
                    focus && {
                        left: `${(focus[0] + focus[2]) * 50}%`,
                        top: `${focus[1] * 100}%`,
                    }
                }
                style={{ width: '100%', height: '100%' }}
            />
        ) : (
            <Icon as={Film} tone="muted" />
        )}
    </View>
);

export const Poster = ({
    analysis,
    style,
}: { analysis: Analysis } & Pick<PictureProps, 'style'>) => {
    const { id, setup, kept } = analysis;
    const { reports } = useWorkspace();
    // It is written at Start, or on another device when the report arrives.
    const { data: uri } = useQuery({
        queryKey: ['poster', id],
        queryFn: () => reports.posterUri(id),
        enabled: setup !== null || kept !== null,
    });
    return <Picture uri={uri} focus={setup?.pick.box} style={style} />;
};
