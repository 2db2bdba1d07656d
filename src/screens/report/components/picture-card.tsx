import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/components/feedback/progress-bar';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { DrawingView } from '@/components/report/drawing-view';
import type { Picture } from '~/report/pictures/picture';

import { useOpenPlayer } from '../hooks/use-open-report';
import { StripView } from './strip-view';
import { TitledCard } from './titled-card';

const styles = StyleSheet.create((theme) => ({
    limit: { width: '100%', maxWidth: theme.space(80), alignSelf: 'center' },
    figure: (aspectRatio: number) => ({ width: '100%', aspectRatio }),
}));

export const PictureCard = ({ picture }: { picture: Picture }) => {
    const { openAt } = useOpenPlayer();
    if (picture.kind === 'figure') {
        const { title, alt, footnote, drawing } = picture;
        return (
            <TitledCard title={title} footnote={footnote}>
                <View accessible role="img" aria-label={alt} style={styles.limit}>
                    <View style={styles.figure(drawing.width / drawing.height)}>
                        <DrawingView drawing={drawing} />
                    </View>
                </View>
            </TitledCard>
        );
    }
    return (
        <TitledCard title={picture.title}>
            {picture.kind === 'strip' ? (
                <StripView strip={picture} onOpen={openAt} />
            ) : (
                picture.rows.map(({ label, share, figure }) => (
                    <Stack key={label} gap={1.5}>
                        <Row gap={3} justify="space-between">
                            <Text variant="small">{label}</Text>
                            <Text variant="label" tabular>
                                {figure}
                            </Text>
                        </Row>
                        <ProgressBar value={share} label={label} />
                    </Stack>
                ))
            )}
        </TitledCard>
    );
};
