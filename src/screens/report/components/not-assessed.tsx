import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/layout/card';
import { Divided } from '@/components/layout/divided';
import { Icon } from '@/components/primitives/icon';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { type Gap, gatherGaps } from '~/report/gaps';
import { TAB_STATE_LABELS, WORDS } from '~/report/labels';

const styles = StyleSheet.create((theme) => ({
    card: { borderStyle: 'dashed', borderColor: theme.colors.faint },
}));

/** What the footage could not show, why, and what footage would. It has no figure or chip. */
export const NotAssessed = (props: { gaps: Gap[] }) => {
    const { gaps, causes, advice } = gatherGaps(props.gaps);
    return (
        <Card kind="outline" style={styles.card}>
            <Row gap={2}>
                <Icon as={CircleDashed} tone="muted" />
                <Text role="heading" variant="subheading">
                    {TAB_STATE_LABELS.not_assessed}
                </Text>
            </Row>
            <Divided>
                <Stack gap={3}>
                    {gaps.map(({ title = '', reason }) => (
                        <Stack key={title}>
                            {!!title && <Text variant="label">{title}</Text>}
                            <Text
                                variant={title ? 'small' : 'body'}
                                tone={title ? 'muted' : 'text'}
                            >
                                {reason}
                            </Text>
                        </Stack>
                    ))}
                    {!!causes && <Text variant="small">{causes}</Text>}
                </Stack>
                {advice.length > 0 && (
                    <Stack gap={1}>
                        <Text variant="caption" tone="muted">
                            {WORDS.advice}
                        </Text>
                        {advice.map((line) => (
                            <Text key={line} variant="small">
                                {line}
                            </Text>
                        ))}
                    </Stack>
                )}
            </Divided>
        </Card>
    );
};
