import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface HeaderProps {
    title?: string;
    onBack?(): void;
    onClose?(): void;
    actions?: ReactNode;
}

const styles = StyleSheet.create((theme) => ({
    header: { minHeight: theme.space(16), paddingHorizontal: theme.space(4) },
    side: { flexShrink: 1, minWidth: theme.size.touch },
}));

export const Header = ({ title, onBack, onClose, actions }: HeaderProps) => {
    const { t } = useTranslation('components');
    return (
        <Row gap={3} justify="space-between" style={styles.header}>
            <Row style={styles.side}>
                {onBack && (
                    <IconButton icon={ChevronLeft} label={t('back')} onPress={() => onBack()} />
                )}
            </Row>
            {!!title && (
                <Text role="heading" variant="bodyStrong" numberOfLines={1} center grow>
                    {title}
                </Text>
            )}
            <Row gap={2} justify="flex-end" style={styles.side}>
                {actions}
                {onClose && <IconButton icon={X} label={t('close')} onPress={() => onClose()} />}
            </Row>
        </Row>
    );
};
