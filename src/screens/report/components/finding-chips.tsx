import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TimeChip } from '@/components/report/time-chip';
import type { Finding } from '~/contract/report';
import { FIRST_CHIPS } from '~/report/arrange';

import { useOpenPlayer } from '../hooks/use-open-report';

const styles = StyleSheet.create((theme) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space(1.5) },
    captioned: { width: '100%', paddingVertical: theme.space(1) },
}));

/** The clearest examples first. All of them together are easier to find in order of time. */
export const FindingChips = ({ finding }: { finding: Finding }) => {
    const { t } = useTranslation('report');
    const { playChip } = useOpenPlayer();
    const [all, setAll] = useState(false);
    const { timestamps, captions } = finding;
    const shown = all ? [...timestamps].sort((a, b) => a - b) : timestamps.slice(0, FIRST_CHIPS);
    return (
        <View style={styles.chips}>
            {shown.map((tSec) => (
                <Row key={tSec} gap={3} style={captions && styles.captioned}>
                    <TimeChip tSec={tSec} onPress={() => playChip(finding, tSec)} />
                    {captions && (
                        <Text variant="small" tone="muted" grow>
                            {captions[timestamps.indexOf(tSec)]}
                        </Text>
                    )}
                </Row>
            ))}
            {timestamps.length > FIRST_CHIPS && (
                <Button
                    kind="quiet"
                    size="small"
                    label={t(all ? 'showFewer' : 'showAll')}
                    aria-expanded={all}
                    onPress={() => setAll(!all)}
                />
            )}
        </View>
    );
};
