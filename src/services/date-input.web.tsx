import dayjs from 'dayjs';
import { View } from 'react-native';

import type { DateInputProps } from './types';

export const DateInput = (props: DateInputProps) => {
    const { label, value, onChange, scheme, accentColor, style, textStyle } = props;
    return (
        <View style={style}>
            <input
                type="date"
                aria-label={label}
                value={value ?? ''}
                max={dayjs().format('YYYY-MM-DD')}
                onChange={({ target }) => onChange(target.value || null)}
                style={{
                    ...textStyle,
                    accentColor,
                    colorScheme: scheme,
                    flex: 1,
                    minWidth: 0,
                    alignSelf: 'stretch',
                    border: 0,
                    background: 'none',
                    // The part of the date that has the focus is already marked.
                    outline: 0,
                }}
            />
        </View>
    );
};
