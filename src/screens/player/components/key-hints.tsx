import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

const HINTS = [
    { does: 'play', keys: ['Space'] },
    { does: 'jump', keys: ['←', '→'] },
    { does: 'frame', keys: [',', '.'] },
    { does: 'speed', keys: ['1', '2', '3'] },
    { does: 'example', keys: ['[', ']'] },
    { does: 'overlay', keys: ['O'] },
    { does: 'note', keys: ['N'] },
] as const;

const styles = StyleSheet.create((theme) => ({
    hints: { paddingHorizontal: theme.space(4), paddingBottom: theme.space(4) },
    key: {
        minWidth: theme.space(5),
        paddingHorizontal: theme.space(1),
        paddingVertical: 1,
        borderWidth: 1,
        borderColor: theme.colors.line,
        borderRadius: theme.space(1),
    },
}));

export const KeyHints = () => {
    const { t } = useTranslation('player');
    return (
        <Row gap={4} wrap style={styles.hints}>
            {HINTS.map(({ does, keys }) => (
                <Row key={does} gap={1}>
                    {keys.map((key) => (
                        <Text key={key} variant="caption" center style={styles.key}>
                            {key}
                        </Text>
                    ))}
                    <Text variant="caption" tone="muted">
                        {t(`keys.${does}`)}
                    </Text>
                </Row>
            ))}
        </Row>
    );
};
