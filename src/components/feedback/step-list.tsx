import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { Icon } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Row, Stack } from '../primitives/stack';
import { Text } from '../primitives/text';

const MARKS = {
    waiting: { as: Circle, tone: 'faint' },
    passed: { as: CircleCheck, tone: 'accentText' },
    failed: { as: CircleX, tone: 'danger' },
} as const;

export interface Step {
    label: string;
    detail?: string;
    state: keyof typeof MARKS | 'running';
}

export const StepList = ({ steps }: { steps: Step[] }) => (
    <Stack role="list" gap={3}>
        {steps.map(({ label, detail, state }) => (
            <Row key={label} role="listitem" gap={3} align="flex-start">
                {state === 'running' ? <Spinner tone="accentText" /> : <Icon {...MARKS[state]} />}
                <Stack grow>
                    <Text variant="label" tone={state === 'waiting' ? 'muted' : 'text'}>
                        {label}
                    </Text>
                    {!!detail && (
                        <Text variant="small" tone={state === 'failed' ? 'danger' : 'muted'}>
                            {detail}
                        </Text>
                    )}
                </Stack>
            </Row>
        ))}
    </Stack>
);
