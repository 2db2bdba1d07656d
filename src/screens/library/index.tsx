import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { EmptyState, LoadingState } from '@/components/feedback/states';
import { TextField } from '@/components/forms/text-field';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Stack } from '@/components/primitives/stack';
import { paths } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';
import { useAnalyses, useLibraryRefresh } from '@/hooks/use-analyses';
import { useOffline } from '@/hooks/use-workspace';
import { space } from '~/report/tokens';

import { AnalysisRow } from './components/analysis-row';
import { OptionsSheet } from './components/options-sheet';
import { searchAnalyses } from './search';
import { useDeleteAnalysis } from './use-delete-analysis';

/** Fewer than this fit on a screen or two. */
const SEARCH_FROM = 8;

const LibraryScreen = () => {
    const { t } = useTranslation('library');
    const analyses = useAnalyses();
    const refresh = useLibraryRefresh();
    const offline = useOffline();
    const { accessNow } = useAccount();
    const deleteAnalysis = useDeleteAnalysis();
    const [query, setQuery] = useState('');
    const [options, setOptions] = useState({ id: '', open: false, editing: false });

    // A newcomer sees the form first. Someone whose access ended is told before they fill it in.
    const startNew = () =>
        router.navigate(
            ['allowed', 'new'].includes(accessNow()) ? paths.newAnalysis : paths.paywall,
        );

    const add = <Button size="small" icon={Plus} label={t('analyse')} onPress={startNew} />;
    const offlineNotice = offline && (
        <Notice icon={CloudOff} title={t('offline.title')} message={t('offline.message')} />
    );

    if (analyses.length === 0) {
        return (
            <Screen
                header={<Header actions={refresh.neverAnswered && add} />}
                title={t('title')}
                tabbed
            >
                {offlineNotice}
                {refresh.neverAnswered ? (
                    <LoadingState label={t('loading')} />
                ) : (
                    <EmptyState
                        title={t('empty.title')}
                        message={t('empty.message')}
                        action={{ label: t('analyse'), onPress: startNew }}
                    />
                )}
            </Screen>
        );
    }

    const searchable = analyses.length >= SEARCH_FROM || query !== '';
    return (
        <Screen header={<Header actions={add} />} title={t('title')} scroll={false} tabbed>
            <FlashList
                data={searchAnalyses(analyses, query)}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <AnalysisRow
                        analysis={item}
                        onDelete={() => deleteAnalysis(item)}
                        onOptions={() => setOptions({ id: item.id, open: true, editing: false })}
                    />
                )}
                ListHeaderComponent={
                    <Stack gap={4} style={(offline || searchable) && { paddingBottom: space(4) }}>
                        {offlineNotice}
                        {searchable && (
                            <TextField
                                label={t('search')}
                                placeholder={t('searchExample')}
                                inputMode="search"
                                autoCorrect={false}
                                clearButtonMode="always"
                                value={query}
                                onChangeText={setQuery}
                            />
                        )}
                    </Stack>
                }
                ListEmptyComponent={
                    <EmptyState title={t('noMatch.title')} message={t('noMatch.message')} />
                }
                refreshing={refresh.pulling}
                onRefresh={refresh.pull}
                // Otherwise a new analysis is added above the top edge, out of sight.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
            />
            <OptionsSheet
                {...options}
                onEdit={() => setOptions({ ...options, editing: true })}
                onClose={() => setOptions({ ...options, open: false })}
            />
        </Screen>
    );
};

export default LibraryScreen;
