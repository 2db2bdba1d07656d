import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColourRole } from '~/report/tokens';

import { Icon } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Touchable, type TouchableProps } from '../primitives/touchable';

const KINDS = {
    surface: { fill: 'raised', tone: 'text' },
    inverse: { fill: 'inverse', tone: 'onInverse' },
    accent: { fill: 'accent', tone: 'onAccent' },
    bare: { fill: null, tone: 'muted' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: LucideIcon;
    label: string;
    kind?: keyof typeof KINDS;
    large?: boolean;
    filled?: boolean;
    busy?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    button: (fill: ColourRole | null, large: boolean) => ({
        width: large ? theme.size.control : theme.size.touch,
        height: large ? theme.size.control : theme.size.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: fill ? theme.colors[fill] : 'transparent',
    }),
}));

export const IconButton = ({
    icon,
    label,
    kind = 'surface',
    large = false,
    filled,
    busy,
    style,
    ...rest
}: IconButtonProps) => {
    const { fill, tone } = KINDS[kind];
    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            style={[styles.button(fill, large), style]}
            {...rest}
        >
            {busy ? <Spinner tone={tone} /> : <Icon as={icon} tone={tone} filled={filled} />}
        </Touchable>
    );
};
