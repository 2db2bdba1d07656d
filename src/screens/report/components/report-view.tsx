import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Body, Footer, Page } from '@/components/layout/frame';
import { PageTabs } from '@/components/navigation/page-tabs';
import { Text } from '@/components/primitives/text';
import { useServices } from '@/hooks/use-services';
import { useSize } from '@/hooks/use-size';
import type { Aspect } from '~/contract/disciplines';
import { arrangeReport } from '~/report/arrange';

import { useOpenReport } from '../hooks/use-open-report';
import { Summary } from './summary';
import { TabPanel } from './tab-panel';

const styles = StyleSheet.create((theme) => ({
    columns: {
        flex: 1,
        flexDirection: 'row',
        width: '100%',
        maxWidth: theme.size.wide,
        alignSelf: 'center',
    },
    summary: { flex: 5 },
    detail: { flex: 6 },
    tabs: { paddingHorizontal: theme.space(4), paddingBottom: theme.space(3) },
    // As tall as the screen, so that even a short tab can be scrolled to its top.
    panel: (minHeight: number) => ({ minHeight, gap: theme.space(3), paddingTop: theme.space(2) }),
}));

/** On a phone the tabs wait under the thumb and scroll to their panel. A laptop has two columns. */
export const ReportView = ({ header }: { header: ReactNode }) => {
    const { analysis, report } = useOpenReport();
    const { haptics } = useServices();
    const wide = useUnistyles().rt.breakpoint === 'laptop';
    const [aspect, setAspect] = useState(report.tabs[0].aspect);
    const [viewport, onViewportLayout] = useSize();
    const [summarySize, onSummaryLayout] = useSize();
    const scroller = useRef<ScrollView>(null);

    const { habits, tabs } = arrangeReport(report, analysis.hiddenFindingIds);
    const content = tabs.find(({ tab }) => tab.aspect === aspect) ?? tabs[0];

    const select = (next: Aspect) => {
        haptics.tap();
        setAspect(next);
        scroller.current?.scrollTo({ y: wide ? 0 : summarySize.height, animated: !wide });
    };
    const pageTabs = (
        <PageTabs
            tabs={tabs.map(({ tab, label }) => ({
                key: tab.aspect,
                label,
                dim: tab.state !== 'assessed',
            }))}
            active={aspect}
            onSelect={select}
        />
    );
    const summary = (
        <Body last={wide}>
            <Summary habits={habits} />
        </Body>
    );

    if (wide) {
        return (
            <Page header={header} wide>
                <View style={styles.columns}>
                    <View style={styles.summary}>
                        <ScrollView>{summary}</ScrollView>
                    </View>
                    <View style={styles.detail}>
                        <View style={styles.tabs}>{pageTabs}</View>
                        <ScrollView ref={scroller}>
                            <Body last>
                                <TabPanel content={content} />
                            </Body>
                        </ScrollView>
                    </View>
                </View>
            </Page>
        );
    }
    return (
        <Page header={header}>
            <ScrollView ref={scroller} onLayout={onViewportLayout}>
                <View onLayout={onSummaryLayout}>{summary}</View>
                <Body>
                    <View style={styles.panel(viewport.height)}>
                        <Text role="heading" variant="title">
                            {content.label}
                        </Text>
                        <TabPanel content={content} />
                    </View>
                </Body>
            </ScrollView>
            <Footer>{pageTabs}</Footer>
        </Page>
    );
};
