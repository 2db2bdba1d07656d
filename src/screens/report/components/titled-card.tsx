import type { ReactNode } from 'react';

import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';

interface TitledCardProps {
    title: string;
    footnote?: string;
    children: ReactNode;
}

export const TitledCard = ({ title, footnote, children }: TitledCardProps) => (
    <Card role="group" aria-label={title}>
        <Text role="heading" variant="subheading">
            {title}
        </Text>
        {children}
        {!!footnote && (
            <Text variant="caption" tone="muted">
                {footnote}
            </Text>
        )}
    </Card>
);
