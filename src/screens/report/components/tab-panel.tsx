import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { SwitchRow } from '@/components/forms/switch-row';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useHiddenFindings } from '@/hooks/use-hidden-findings';
import { useSaving } from '@/hooks/use-saving';
import type { TabContent } from '~/report/arrange';
import { TAB_STATE_LABELS } from '~/report/labels';

import { useOpenReport } from '../hooks/use-open-report';
import { FindingCard } from './finding-card';
import { NotAssessed } from './not-assessed';
import { PaceChart } from './pace-chart';
import { PictureCard } from './picture-card';
import { StrikeTable } from './strike-table';

/** After the lead, these get cards with figures, and the rest share one list. */
const FEWEST_MAJOR = 2;
const MAJOR_IMPORTANCE = 0.4;

export const TabPanel = ({ content }: { content: TabContent }) => {
    const { tab, label, lead, pictures, table, others, withheld, hidden } = content;
    const { t } = useTranslation('report');
    const { analysis, corrections } = useOpenReport();
    const save = useSaving();
    const { restore } = useHiddenFindings(analysis);
    const major = others.filter(
        ({ importance }, place) => place < FEWEST_MAJOR || importance >= MAJOR_IMPORTANCE,
    );
    const minor = others.filter((finding) => !major.includes(finding));
    return (
        <Stack role="tabpanel" aria-label={label} gap={3}>
            {tab.state === 'not_assessed' && <NotAssessed gaps={[tab]} />}
            {tab.state === 'not_applicable' && (
                <Stack gap={1}>
                    <Text variant="subheading">{TAB_STATE_LABELS.not_applicable}</Text>
                    <Text tone="muted">{tab.reason}</Text>
                </Stack>
            )}
            {lead && <FindingCard key={lead.id} finding={lead} rank="lead" />}
            {table && <PaceChart columns={table.columns} />}
            {table && <StrikeTable table={table} />}
            {pictures.map((picture) => (
                <PictureCard key={picture.title} picture={picture} />
            ))}
            {major.map((finding) => (
                <FindingCard key={finding.id} finding={finding} rank="major" />
            ))}
            {minor.length > 0 && (
                <>
                    <Text role="heading" variant="label" tone="muted">
                        {t('alsoMeasured')}
                    </Text>
                    <RowGroup>
                        {minor.map((finding) => (
                            <FindingCard key={finding.id} finding={finding} rank="minor" />
                        ))}
                    </RowGroup>
                </>
            )}
            {withheld.length > 0 && (
                <NotAssessed
                    gaps={withheld.map((claim) => ({ ...claim, reason: claim.reliabilityReason }))}
                />
            )}
            {hidden.length > 0 && (
                <RowGroup>
                    {hidden.map(({ id, title }) => (
                        <ListRow
                            key={id}
                            label={title}
                            detail={t('hidden')}
                            trailing={
                                <Button
                                    kind="secondary"
                                    size="small"
                                    label={t('bringBack')}
                                    aria-label={t('bringBackNamed', { title })}
                                    onPress={() => save(() => restore(id))}
                                />
                            }
                        />
                    ))}
                </RowGroup>
            )}
            {tab.aspect === 'stance' && corrections && (
                <RowGroup>
                    <SwitchRow
                        icon={ArrowLeftRight}
                        label={t('mirrored')}
                        detail={t('mirroredDetail')}
                        value={corrections.setup.mirrored}
                        onChange={(mirrored) => corrections.revise({ mirrored })}
                    />
                </RowGroup>
            )}
        </Stack>
    );
};
