import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '@/components/primitives/stack';
import { LeaveOutSheet } from '@/components/report/leave-out-sheet';
import type { Corrections } from '@/hooks/use-corrections';
import { useStills } from '@/hooks/use-stills';
import type { Sighting } from '~/contract/setup';

import { useOpenReport } from '../hooks/use-open-report';
import { CorrectionRows } from './correction-rows';
import { FollowedThumb } from './followed-thumb';
import { RoundsSheet } from './rounds-sheet';
import { SightingSheet } from './sighting-sheet';
import { TitledCard } from './titled-card';

const STILL_PX = 640;

const styles = StyleSheet.create((theme) => ({
    bleed: { marginHorizontal: -theme.space(5) },
    thumbs: { paddingHorizontal: theme.space(5) },
}));

/** Who was followed, and every way to correct the report from there. */
export const CorrectReport = ({ corrections }: { corrections: Corrections }) => {
    const { t } = useTranslation('report');
    const { analysis, followed } = useOpenReport();
    const stills = useStills(
        analysis,
        followed.map(({ tSec }) => tSec),
        STILL_PX,
    );
    const [sheet, setSheet] = useState<'sighting' | 'leave_out' | 'rounds' | null>(null);
    const [chosen, setChosen] = useState<Sighting | null>(null);
    const stillOf = ({ tSec }: Sighting) =>
        stills.data?.[followed.findIndex((each) => each.tSec === tSec)];
    const close = () => setSheet(null);

    return (
        <>
            {followed.length > 0 && (
                <TitledCard
                    title={t('followed.title')}
                    footnote={t(stills.isError ? 'followed.failed' : 'followed.hint')}
                >
                    <ScrollView horizontal style={styles.bleed}>
                        <Row gap={2} style={styles.thumbs}>
                            {followed.map((sighting) => {
                                const choose = () => {
                                    setChosen(sighting);
                                    setSheet('sighting');
                                };
                                return (
                                    <FollowedThumb
                                        key={sighting.tSec}
                                        sighting={sighting}
                                        still={stillOf(sighting)}
                                        onPress={choose}
                                    />
                                );
                            })}
                        </Row>
                    </ScrollView>
                </TitledCard>
            )}
            <CorrectionRows
                corrections={corrections}
                onLeaveOut={() => setSheet('leave_out')}
                onRounds={() => setSheet('rounds')}
            />
            {chosen && (
                <SightingSheet
                    sighting={chosen}
                    still={stillOf(chosen)}
                    open={sheet === 'sighting'}
                    onLeaveOut={() => setSheet('leave_out')}
                    onDisown={() => {
                        corrections.add({ kind: 'not_my_fighter', ...chosen });
                        close();
                    }}
                    onClose={close}
                />
            )}
            <LeaveOutSheet
                open={sheet === 'leave_out'}
                analysis={analysis}
                corrections={corrections}
                aroundSec={chosen?.tSec ?? corrections.setup.stretch.startSec}
                onClose={close}
            />
            <RoundsSheet open={sheet === 'rounds'} corrections={corrections} onClose={close} />
        </>
    );
};
