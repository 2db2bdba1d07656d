import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { StatusChip } from '@/components/feedback/status-chip';
import { Stack } from '@/components/primitives/stack';
import { DrawingView } from '@/components/report/drawing-view';
import type { Analysis } from '@/crud/records';
import { drawMoment, FOCUSED_HANDS } from '@/helpers/draw-moment';
import { momentAt } from '@/helpers/moment-at';
import { useMoments } from '@/hooks/use-moments';
import type { Size } from '@/hooks/use-size';
import type { Focus } from '~/contract/report';
import { MOMENT_PAGE_SEC, momentPageAt } from '~/engine/track/kept-moments';
import type { Moment } from '~/engine/track/moment';
import { HAND_LABELS, STANCE_LABELS } from '~/report/labels';

import type { Playback } from '../helpers/playback';

interface MarksProps {
    playback: Playback;
    focus: Focus;
    size: Size;
}

const styles = StyleSheet.create((theme) => ({
    // Away from the feet or the hands, whichever is being watched.
    readings: (atTop: boolean) => ({
        position: 'absolute',
        inset: theme.space(2),
        alignItems: 'flex-start',
        justifyContent: atTop ? 'flex-start' : 'flex-end',
    }),
}));

/** Says in words what the marks show, and says so when nothing was read. */
const Readings = ({ moment, focus }: { moment: Moment; focus: Focus }) => {
    const { t } = useTranslation('player');
    if (!moment.box) return <StatusChip kind="onAccent" label={t('reading.untracked')} />;
    if (focus === 'lead_foot') {
        const label = moment.stance ? STANCE_LABELS[moment.stance] : t('reading.stanceUnread');
        return <StatusChip kind="onAccent" label={label} />;
    }
    return (
        <Stack gap={1} align="flex-start">
            {FOCUSED_HANDS[focus].map((role) => (
                <StatusChip
                    key={role}
                    kind={moment[role] === 'down' ? 'live' : 'onAccent'}
                    label={t(`reading.${moment[role] ?? 'unread'}`, { hand: HAND_LABELS[role] })}
                />
            ))}
        </Stack>
    );
};

const Marks = ({ playback, moments, focus, size }: MarksProps & { moments: Moment[] }) => {
    const tSec = useStore(playback.state, (state) => state.tSec);
    const moment = momentAt(moments, tSec);
    if (!moment) return null;
    return (
        <>
            <DrawingView drawing={drawMoment(moment, focus, size)} />
            <View style={styles.readings(focus === 'lead_foot')}>
                <Readings moment={moment} focus={focus} />
            </View>
        </>
    );
};

export const Overlay = ({ analysis, ...marks }: MarksProps & { analysis: Analysis }) => {
    const page = useStore(marks.playback.state, ({ tSec }) => momentPageAt(tSec));
    const moments = useMoments(analysis, page * MOMENT_PAGE_SEC);
    return <Marks moments={moments} {...marks} />;
};
