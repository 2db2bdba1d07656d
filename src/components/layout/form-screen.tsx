import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '~/report/tokens';

import { Body, Footer, Page } from './frame';

interface FormScreenProps {
    header?: ReactNode;
    title?: string;
    /** Stays in view, above the keyboard. */
    submit: ReactNode;
    children: ReactNode;
}

/** Keeps a focused field's error in view too. */
const ERROR_ROOM = space(10);

export const FormScreen = ({ header, title, submit, children }: FormScreenProps) => {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <Page header={header}>
            <KeyboardAwareScrollView
                bottomOffset={footerHeight - insets.bottom + ERROR_ROOM}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1 }}
            >
                <Body title={title}>{children}</Body>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
                <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                    {submit}
                </Footer>
            </KeyboardStickyView>
        </Page>
    );
};
