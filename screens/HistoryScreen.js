import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { FilterChips } from '../components/ChoiceChips';
import { HistoryList } from '../components/history/HistoryList';
import { SearchField } from '../components/history/SearchField';
import { TabScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { Layout } from '../constants/Layout';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../hooks/useSettings';
import { getText } from '../locales';

const FILTER_OPTIONS = [
  { value: null, label: getText('history.all') },
  ...Object.entries(getText('common.verdicts')).map(([value, label]) => ({ value, label })),
];

const joinPages = ({ pages }) => pages.flatMap((page) => page.scans);

function EmptyHistory({ query, isFiltered }) {
  if (query.isError) {
    return (
      <StateMessage icon="alert-circle-outline" {...getText('history.loadFailed')}>
        <Button label={getText('common.tryAgain')} onPress={() => query.refetch()} />
      </StateMessage>
    );
  }
  if (query.isPending || query.isPlaceholderData) return <LoadingState />;
  if (isFiltered) return <StateMessage icon="search" {...getText('history.noMatches')} />;

  const { title, message, action } = getText('history.empty');
  return (
    <StateMessage icon="time-outline" title={title} message={message}>
      <Button label={action} onPress={() => router.navigate('/')} />
    </StateMessage>
  );
}

export default function HistoryScreen() {
  const { scanHistory } = useServices();
  const { clinicalMode } = useSettings();
  const [searchText, setSearchText] = useState('');
  const [verdict, setVerdict] = useState(null);

  const filters = { verdict, searchText: searchText.trim(), masksPhi: clinicalMode };
  const query = useInfiniteQuery({
    queryKey: ['scans', 'list', filters],
    queryFn: ({ pageParam }) => scanHistory.listScans({ ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
  const { data: scans = [], fetchNextPage } = query;
  // A refetch in progress follows a change to the store, so it must not be cancelled.
  const loadNextPage = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [verdict, searchText]);

  return (
    <TabScreen title={getText('common.tabs.history')} isScrollable={false}>
      <View style={styles.filters}>
        <SearchField value={searchText} onChangeText={setSearchText} onFocus={scanHistory.prepareSearch} />
        <FilterChips
          label={getText('history.filter')}
          options={FILTER_OPTIONS}
          selectedValue={verdict}
          onSelect={setVerdict}
        />
      </View>
      {scans.length > 0 ? (
        <HistoryList ref={listRef} scans={scans} masksPhi={clinicalMode} onEndReached={loadNextPage} />
      ) : (
        <ScrollView tabIndex={0} keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyState}>
          <EmptyHistory query={query} isFiltered={Boolean(verdict || filters.searchText)} />
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: Layout.screenPadding, paddingTop: 4 },
  emptyState: { flexGrow: 1 },
});
