import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { StatusChip } from '@/components/feedback/status-chip';
import { CHIP_PLAYBACK } from '~/contract/limits';

import type { Playback } from '../helpers/playback';

/** How long "Now" stays after the moment, in video time. */
const LINGER_SEC = 0.3;

const styles = StyleSheet.create((theme) => ({
    corner: { position: 'absolute', top: theme.space(2), right: theme.space(2) },
}));

/** A chip starts early and slowly, so this says when its moment comes. */
export const Countdown = ({ playback, toSec }: { playback: Playback; toSec: number }) => {
    const { t } = useTranslation('player');
    const left = useStore(playback.state, ({ tSec }) => Math.round((toSec - tSec) * 10) / 10);
    if (left > CHIP_PLAYBACK.leadInSec || left < -LINGER_SEC) return null;
    return (
        <View style={styles.corner}>
            {left > 0 ? (
                <StatusChip
                    kind="onAccent"
                    label={t('example.coming', { seconds: left.toFixed(1) })}
                />
            ) : (
                <StatusChip kind="live" label={t('example.now')} />
            )}
        </View>
    );
};
