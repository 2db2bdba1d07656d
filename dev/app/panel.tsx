import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/button';
import type { Action } from '@/components/feedback/states';
import { Field } from '@/components/forms/field';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

export const Panel = ({ children }: { children: ReactNode }) => (
    <Card kind="outline">
        <Text variant="caption" tone="warning">
            Development build only
        </Text>
        {children}
    </Card>
);

export const Actions = ({ label, actions }: { label: string; actions: Action[] }) => (
    <Field label={label}>
        <Row gap={2} wrap>
            {actions.map((action) => (
                <Button key={action.label} kind="secondary" size="small" {...action} />
            ))}
        </Row>
    </Field>
);
