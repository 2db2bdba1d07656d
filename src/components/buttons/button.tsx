import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColourRole } from '~/report/tokens';

import { Icon } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import { Touchable, type TouchableProps } from '../primitives/touchable';

const KINDS = {
    primary: { fill: 'inverse', tone: 'onInverse' },
    secondary: { fill: 'raised', tone: 'text' },
    quiet: { fill: null, tone: 'text' },
    danger: { fill: 'dangerFill', tone: 'onDanger' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    kind?: keyof typeof KINDS;
    size?: 'small' | 'large';
    icon?: LucideIcon;
    /** The label is only spoken. */
    iconOnly?: boolean;
    busy?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    button: (fill: ColourRole | null, small: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        flexShrink: 1,
        maxWidth: '100%',
        minHeight: small ? theme.size.touch : theme.size.control,
        paddingHorizontal: theme.space(small ? 4 : 6),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: fill ? theme.colors[fill] : 'transparent',
    }),
}));

export const Button = ({
    label,
    kind = 'primary',
    size = 'large',
    icon,
    iconOnly,
    busy,
    style,
    ...rest
}: ButtonProps) => {
    const { fill, tone } = KINDS[kind];
    const small = size === 'small';
    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            style={[styles.button(fill, small), style]}
            {...rest}
        >
            {busy ? (
                <Spinner tone={tone} />
            ) : (
                <>
                    {icon && <Icon as={icon} size={small ? 16 : 20} tone={tone} />}
                    {!iconOnly && (
                        <Text variant={small ? 'label' : 'bodyStrong'} tone={tone} center>
                            {label}
                        </Text>
                    )}
                </>
            )}
        </Touchable>
    );
};
