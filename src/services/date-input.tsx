import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { formatDate } from '~/report/labels';

import type { DateInputProps } from './types';

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    faint: { opacity: 0.6 },
});

/** Opens the system's calendar: a dialog on Android, and under the field on iOS. */
export const DateInput = (props: DateInputProps) => {
    const { label, placeholder, value, onChange, scheme, accentColor, style, textStyle } = props;
    const [open, setOpen] = useState(false);
    const shown = value ? formatDate(value) : placeholder;
    const choose = (date: Date) => onChange(dayjs(date).format('YYYY-MM-DD'));

    const calendar = {
        value: dayjs(value ?? undefined)
            .startOf('day')
            .toDate(),
        maximumDate: dayjs().endOf('day').toDate(),
        onValueChange: (_event: unknown, date: Date) => choose(date),
    };

    const press = () => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
        // iOS marks today as chosen, and reports no tap on the day that is marked.
        if (!open && !value) choose(calendar.value);
        setOpen(!open);
    };

    return (
        <>
            <Pressable
                role="button"
                aria-label={`${label}, ${shown}`}
                aria-expanded={open}
                onPress={press}
                style={({ pressed }) => [styles.field, style, pressed && styles.faint]}
            >
                <Text style={[textStyle, !value && styles.faint]}>{shown}</Text>
            </Pressable>
            {open && (
                <DateTimePicker
                    {...calendar}
                    display="inline"
                    themeVariant={scheme}
                    accentColor={accentColor}
                />
            )}
        </>
    );
};
