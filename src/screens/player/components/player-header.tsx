import { useRouter } from 'expo-router';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { Header } from '@/components/layout/header';
import { LeaveOutSheet } from '@/components/report/leave-out-sheet';
import type { Analysis } from '@/crud/records';
import { paths } from '@/helpers/paths';
import { useCorrections } from '@/hooks/use-corrections';

import type { Playback } from '../helpers/playback';

interface PlayerHeaderProps {
    analysis: Analysis;
    /** Absent while there is no video to work on. */
    tools?: { playback: Playback; marked: boolean; onToggleMarks(): void };
}

export const PlayerHeader = ({ analysis, tools }: PlayerHeaderProps) => {
    const { t } = useTranslation(['player', 'components']);
    const router = useRouter();
    const corrections = useCorrections(analysis);
    const [cut, setCut] = useState({ open: false, aroundSec: 0 });
    const actions = tools && corrections && (
        <>
            <IconButton
                icon={Scissors}
                label={t('components:leaveOut.title')}
                onPress={() => setCut({ open: true, aroundSec: tools.playback.pause() })}
            />
            <IconButton
                kind={tools.marked ? 'inverse' : 'surface'}
                icon={ScanEye}
                label={t(tools.marked ? 'hideOverlay' : 'showOverlay')}
                onPress={tools.onToggleMarks}
            />
            <LeaveOutSheet
                {...cut}
                analysis={analysis}
                corrections={corrections}
                onClose={() => setCut({ ...cut, open: false })}
            />
        </>
    );
    return (
        <Header
            title={analysis.opponentName}
            onBack={() => router.dismissTo(paths.report(analysis.id))}
            actions={actions}
        />
    );
};
