import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Figures } from '@/components/layout/figures';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ReliabilityBadge } from '@/components/report/reliability-badge';
import { useHiddenFindings } from '@/hooks/use-hidden-findings';
import { useSaving } from '@/hooks/use-saving';
import { ASPECT_LABELS } from '~/contract/disciplines';
import type { Finding } from '~/contract/report';
import { keyFrameOf } from '~/report/arrange';

import { useOpenReport } from '../hooks/use-open-report';
import { FindingChips } from './finding-chips';
import { Idea } from './idea';
import { KeyFrame } from './key-frame';

interface FindingCardProps {
    finding: Finding;
    /** The tab's answer is larger and has its KeyFrame. A minor finding has no card of its own. */
    rank: 'lead' | 'major' | 'minor';
}

const styles = StyleSheet.create((theme) => ({
    minor: { gap: theme.space(1.5), paddingVertical: theme.space(4) },
    support: {
        paddingTop: theme.space(3),
        borderTopWidth: 1,
        borderTopColor: theme.colors.raised,
    },
    hide: { marginRight: -theme.space(2.5), marginVertical: -theme.space(1) },
}));

export const FindingCard = ({ finding, rank }: FindingCardProps) => {
    const { t } = useTranslation('report');
    const { analysis, keyFrames } = useOpenReport();
    const { hide } = useHiddenFindings(analysis);
    const save = useSaving();
    const [leads, minor] = [rank === 'lead', rank === 'minor'];
    const Frame = minor ? Stack : Card;
    const still = leads && keyFrameOf(finding, keyFrames);
    return (
        <Frame role="article" aria-label={finding.title} style={minor && styles.minor}>
            {finding.title !== ASPECT_LABELS[finding.aspect] && (
                <Text
                    role="heading"
                    variant={leads ? 'label' : 'bodyStrong'}
                    tone={leads ? 'accentText' : 'text'}
                >
                    {finding.title}
                </Text>
            )}
            {!minor && finding.figures.length > 0 && (
                <Figures figures={finding.figures} large={leads} />
            )}
            <Text variant={leads ? 'body' : 'small'}>{finding.text}</Text>
            {!!finding.idea && <Idea idea={finding.idea} tone="muted" />}
            {still && <KeyFrame finding={finding} still={still} />}
            <FindingChips finding={finding} />
            <Row gap={2} style={!minor && styles.support}>
                <Stack gap={0.5} grow>
                    <ReliabilityBadge reliability={finding.reliability} />
                    <Text variant="caption" tone="muted">
                        {finding.reliabilityReason}
                    </Text>
                </Stack>
                <IconButton
                    kind="bare"
                    icon={EyeOff}
                    label={t('hide', { title: finding.title })}
                    style={styles.hide}
                    onPress={() => save(() => hide(finding.id), t('hiddenToast'))}
                />
            </Row>
        </Frame>
    );
};
