import type { ReactNode } from 'react';

import { Row, Stack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface SectionProps {
    title: string;
    action?: ReactNode;
    children: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps) => (
    <Stack gap={3}>
        <Row gap={3} justify="space-between">
            <Text role="heading" variant="heading">
                {title}
            </Text>
            {action}
        </Row>
        {children}
    </Stack>
);
