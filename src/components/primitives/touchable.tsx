import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});

/** Whatever can be tapped. A busy control takes no tap, and does not look switched off. */
export const Touchable = ({ role = 'button', style, disabled, ...rest }: TouchableProps) => (
    <Pressable
        role={role}
        disabled={disabled || rest['aria-busy']}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...rest}
    />
);
