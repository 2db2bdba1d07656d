import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Header } from '@/components/layout/header';
import { Poster } from '@/components/layout/poster';
import { Screen } from '@/components/layout/screen';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';

interface ProgressFrameProps {
    analysis: Analysis;
    footer: ReactNode;
    children: ReactNode;
}

const styles = StyleSheet.create((theme) => ({
    poster: {
        width: '100%',
        aspectRatio: 2,
        maxHeight: theme.space(60),
        borderRadius: theme.radius.card,
    },
}));

export const ProgressFrame = ({ analysis, footer, children }: ProgressFrameProps) => (
    <Screen header={<Header title={analysis.opponentName} onBack={goBack} />} footer={footer}>
        <Poster analysis={analysis} style={styles.poster} />
        {children}
    </Screen>
);
