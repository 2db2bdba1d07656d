import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { Icon } from '../primitives/icon';
import { Row, Stack } from '../primitives/stack';
import { Text } from '../primitives/text';
import type { Action } from './states';

const KINDS = {
    info: { glyph: Info, tone: 'muted' },
    warning: { glyph: TriangleAlert, tone: 'warning' },
    danger: { glyph: CircleAlert, tone: 'danger' },
} as const;

interface NoticeProps {
    kind?: keyof typeof KINDS;
    icon?: LucideIcon;
    title?: string;
    message: string;
    action?: Action;
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        padding: theme.space(4),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.surface,
    },
    action: { alignSelf: 'flex-start', marginTop: theme.space(2) },
}));

export const Notice = ({ kind = 'info', icon, title, message, action }: NoticeProps) => (
    <Row
        role={kind === 'danger' ? 'alert' : undefined}
        gap={3}
        align="flex-start"
        style={styles.notice}
    >
        <Icon as={icon ?? KINDS[kind].glyph} tone={KINDS[kind].tone} />
        <Stack gap={0.5} grow>
            {!!title && <Text variant="label">{title}</Text>}
            <Text variant="small" tone={title ? 'muted' : 'text'}>
                {message}
            </Text>
            {action && <Button kind="secondary" size="small" style={styles.action} {...action} />}
        </Stack>
    </Row>
);
