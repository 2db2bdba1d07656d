import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Body, Footer, Page } from './frame';

interface ScreenProps {
    header?: ReactNode;
    title?: string;
    footer?: ReactNode;
    /** False where the content is a list that scrolls by itself. */
    scroll?: boolean;
    /** The tab bar lies below, and keeps clear of the home bar. */
    tabbed?: boolean;
    children?: ReactNode;
}

export const Screen = ({ header, title, footer, scroll = true, tabbed, children }: ScreenProps) => {
    const body = (
        <Body title={title} fixed={!scroll} last={!tabbed && !footer}>
            {children}
        </Body>
    );
    return (
        <Page header={header}>
            {scroll ? (
                <ScrollView contentContainerStyle={{ flexGrow: 1 }}>{body}</ScrollView>
            ) : (
                body
            )}
            {!!footer && <Footer last={!tabbed}>{footer}</Footer>}
        </Page>
    );
};
