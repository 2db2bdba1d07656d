import { useQuery } from '@tanstack/react-query';
import { groups } from 'd3-array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { Icon } from '@/components/primitives/icon';
import { Spinner } from '@/components/primitives/spinner';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useServices } from '@/hooks/use-services';
import { ASPECT_LABELS, type Discipline } from '~/contract/disciplines';

interface OutlookProps {
    videoName: string;
    discipline: Discipline;
    /** The frame to tap on comes first, since both need the analyser. */
    enabled: boolean;
}

export const Outlook = ({ videoName, discipline, enabled }: OutlookProps) => {
    const { t } = useTranslation('fighterPick');
    const { analyser } = useServices();
    const { data, isPending } = useQuery({
        queryKey: ['survey', videoName, discipline],
        queryFn: () => analyser.survey(videoName, discipline),
        enabled,
    });
    const verdicts = groups(data?.outlook ?? [], ({ likely, reason }) => `${likely} ${reason}`);

    return (
        <Card>
            <Text role="heading" variant="label" tone="muted">
                {t('outlook.title')}
            </Text>
            {verdicts.map(([key, aspects]) => {
                const [{ likely, reason }] = aspects;
                return (
                    <Row key={key} gap={3} align="flex-start">
                        <Icon
                            as={likely ? CircleCheck : CircleDashed}
                            tone={likely ? 'text' : 'warning'}
                        />
                        <Stack gap={0.5} grow>
                            <Text variant="label">
                                {aspects.map(({ aspect }) => ASPECT_LABELS[aspect]).join(', ')}
                            </Text>
                            <Text variant="small" tone="muted">
                                {t(likely ? 'outlook.likely' : 'outlook.unlikely')} {reason}
                            </Text>
                        </Stack>
                    </Row>
                );
            })}
            {!data && (
                <Row gap={3}>
                    {isPending && <Spinner />}
                    <Text variant="small">
                        {t(isPending ? 'outlook.checking' : 'outlook.failed')}
                    </Text>
                </Row>
            )}
        </Card>
    );
};
