import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useReducer, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { StyleSheet } from 'react-native-unistyles';

import { ConfirmContext, type Question } from '@/hooks/use-confirm';
import { space } from '~/report/tokens';

import { Text } from '../primitives/text';
import { ConfirmSheet } from './confirm-sheet';
import { CoverContext } from './cover';

interface Asking {
    /** Each question gets a sheet of its own, so one can follow another that is still closing. */
    turn: number;
    open: boolean;
    question: Question;
    resolve(agreed: boolean): void;
}

const TOAST_MS = 3000;
/** Just under the header, where it covers no button. */
const TOAST_OFFSET = space(16);

const styles = StyleSheet.create((theme) => ({
    app: { flex: 1 },
    toast: {
        maxWidth: '90%',
        marginTop: theme.space(2),
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(3),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.inverse,
    },
}));

const renderToast = ({ message }: { message: ReactNode }) => (
    <View role="status" style={styles.toast}>
        <Text variant="label" tone="onInverse" center>
            {message}
        </Text>
    </View>
);

/** Hosts toasts, sheets and questions. A sheet's content sees only the providers above this one. */
export const Overlays = ({ children }: { children: ReactNode }) => {
    const [asking, setAsking] = useState<Asking | null>(null);
    const [sheets, cover] = useReducer((open: number, change: number) => open + change, 0);
    const insets = useSafeAreaInsets();
    // The toast library keeps clear of the status bar only on iOS.
    const toastTop = TOAST_OFFSET + (Platform.OS === 'android' ? insets.top : 0);

    const confirm = (question: Question) =>
        new Promise<boolean>((resolve) =>
            setAsking((last) => ({ turn: (last?.turn ?? 0) + 1, open: true, question, resolve })),
        );

    return (
        <ToastProvider
            duration={TOAST_MS}
            placement="top"
            offsetTop={toastTop}
            renderToast={renderToast}
        >
            <ConfirmContext value={confirm}>
                <CoverContext value={cover}>
                    <BottomSheetModalProvider>
                        <View collapsable={false} aria-hidden={sheets > 0} style={styles.app}>
                            {children}
                        </View>
                        {asking && (
                            <ConfirmSheet
                                key={asking.turn}
                                open={asking.open}
                                question={asking.question}
                                onAnswer={(agreed) => {
                                    setAsking({ ...asking, open: false });
                                    asking.resolve(agreed);
                                }}
                            />
                        )}
                    </BottomSheetModalProvider>
                </CoverContext>
            </ConfirmContext>
        </ToastProvider>
    );
};
