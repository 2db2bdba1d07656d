import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/notice';
import { Spinner } from '@/components/primitives/spinner';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { paths } from '@/helpers/paths';
import { useActivity } from '@/hooks/use-activity';

import { useOpenReport } from '../hooks/use-open-report';

const styles = StyleSheet.create((theme) => ({
    place: { paddingHorizontal: theme.space(4), paddingBottom: theme.space(2) },
    working: {
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.accent,
    },
}));

/** Stays in view for as long as the report below is a preview or is being replaced. */
export const ActivityNotice = () => {
    const { t } = useTranslation('report');
    const { analysis } = useOpenReport();
    const { state, label, percent } = useActivity(analysis);
    const router = useRouter();
    if (state === 'ready') return null;

    const stopped = state === 'failed' || state === 'cancelled';
    return (
        <View role="status" style={styles.place}>
            {state === 'waiting' ? (
                <Notice kind="warning" icon={CloudOff} title={label} message={t('preview')} />
            ) : stopped ? (
                <Notice
                    kind="danger"
                    message={analysis.failureReason ?? t('stopped')}
                    action={{
                        label: t('seeProgress'),
                        onPress: () => router.push(paths.progress(analysis.id)),
                    }}
                />
            ) : (
                <Row gap={3} style={styles.working}>
                    <Spinner tone="onAccent" />
                    <Text variant="label" tone="onAccent" tabular>
                        {state === 'analysing' ? t('updating', { percent }) : label}
                    </Text>
                </Row>
            )}
        </View>
    );
};
