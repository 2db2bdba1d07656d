import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColourRole } from '~/report/tokens';

interface IconProps {
    as: LucideIcon;
    size?: number;
    tone?: ColourRole;
    filled?: boolean;
}

export const Icon = ({ as: Glyph, size = 20, tone = 'text', filled }: IconProps) => {
    const colour = useUnistyles().theme.colors[tone];
    return (
        <View aria-hidden>
            <Glyph size={size} color={colour} fill={filled ? colour : 'none'} />
        </View>
    );
};
