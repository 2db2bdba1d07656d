import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ReliabilityBadge } from '@/components/report/reliability-badge';
import { TimeChip } from '@/components/report/time-chip';
import { formatClock } from '~/contract/time';

import type { Examples } from '../hooks/use-examples';

interface ExampleCardProps {
    examples: Examples;
    /** The overlay is on, so its marks need explaining. */
    marked: boolean;
    onFreeze(tSec: number): void;
}

export const ExampleCard = ({ examples, marked, onFreeze }: ExampleCardProps) => {
    const { t } = useTranslation('player');
    const { finding, index, tSec, move } = examples;
    const total = finding.timestamps.length;
    return (
        <Card>
            <Row gap={2}>
                <Stack grow>
                    <Text variant="caption" tone="muted">
                        {t('example.count', { place: index + 1, total })}
                    </Text>
                    <Text role="heading" variant="bodyStrong">
                        {finding.title}
                    </Text>
                </Stack>
                <IconButton
                    icon={ChevronLeft}
                    label={t('example.previous')}
                    disabled={index === 0}
                    onPress={() => move(-1)}
                />
                <IconButton
                    icon={ChevronRight}
                    label={t('example.next')}
                    disabled={index === total - 1}
                    onPress={() => move(1)}
                />
            </Row>
            {finding.captions && <Text variant="label">{finding.captions[index]}</Text>}
            <Text variant="small">{finding.text}</Text>
            <Row justify="space-between" wrap>
                <Row>
                    <TimeChip tSec={tSec} onPress={() => move(0)} />
                    <Button
                        kind="quiet"
                        size="small"
                        icon={Scan}
                        label={t('example.freeze')}
                        aria-label={t('example.freezeAt', { time: formatClock(tSec) })}
                        onPress={() => onFreeze(tSec)}
                    />
                </Row>
                <ReliabilityBadge reliability={finding.reliability} short />
            </Row>
            {marked && finding.focus !== 'fighter' && (
                <Text variant="caption" tone="muted">
                    {t(finding.focus === 'lead_foot' ? 'reading.footKey' : 'reading.handsKey')}
                </Text>
            )}
        </Card>
    );
};
