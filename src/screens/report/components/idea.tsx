import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { WORDS } from '~/report/labels';
import type { ColourRole } from '~/report/tokens';

export const Idea = ({ idea, tone = 'text' }: { idea: string; tone?: ColourRole }) => (
    <Row gap={2} align="flex-start">
        <Icon as={Lightbulb} size={18} tone={tone} />
        <Text variant="small" tone={tone} grow>
            <Text variant="label" tone={tone}>{`${WORDS.idea}: `}</Text>
            {idea}
        </Text>
    </Row>
);
