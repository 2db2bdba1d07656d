import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Finding } from '~/contract/report';

import type { Playback } from '../helpers/playback';

interface FindingsHereProps {
    findings: Finding[];
    playback: Playback;
    onWatch(finding: Finding, tSec: number): void;
}

const REACH_SEC = 1;

// One height, full or empty, so that the notes below stay still as the video plays.
const styles = StyleSheet.create((theme) => ({ row: { minHeight: theme.size.touch } }));

/** Names the findings whose markers are under the playhead. */
export const FindingsHere = ({ findings, playback, onWatch }: FindingsHereProps) => {
    const { t } = useTranslation('player');
    const second = useStore(playback.state, ({ tSec }) => Math.round(tSec));
    const here = findings
        .flatMap((finding) => {
            const tSec = finding.timestamps.find((time) => Math.abs(time - second) <= REACH_SEC);
            return tSec === undefined ? [] : [{ finding, tSec }];
        })
        .sort((a, b) => b.finding.importance - a.finding.importance);
    return (
        <Stack gap={2}>
            <Text variant="label" tone="muted">
                {t('here.title')}
            </Text>
            <ScrollView horizontal>
                <Row gap={2} style={styles.row}>
                    {here.map(({ finding, tSec }) => (
                        <Button
                            key={finding.id}
                            kind="secondary"
                            size="small"
                            icon={Play}
                            label={finding.title}
                            onPress={() => onWatch(finding, tSec)}
                        />
                    ))}
                    {here.length === 0 && (
                        <Text variant="small" tone="muted">
                            {t('here.none')}
                        </Text>
                    )}
                </Row>
            </ScrollView>
        </Stack>
    );
};
