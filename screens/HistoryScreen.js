import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { FilterChips } from '../components/ChoiceChips';
import { HistoryList } from '../components/history/HistoryList';
import { SearchField } from '../components/history/SearchField';
import { TabScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../hooks/useSettings';
import { getText } from '../locales';

const FILTER_OPTIONS = [
  { value: null, label: getText('history.all') },
  ...Object.entries(getText('common.verdicts')).map(([value, label]) => ({ value, label })),
];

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
    placeholderData: keepPreviousData,
  });

  const header = (
    <View style={styles.header}>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <FilterChips
        label={getText('history.filter')}
        options={FILTER_OPTIONS}
        selectedValue={verdict}
        onSelect={setVerdict}
      />
    </View>
  );

  return (
    <TabScreen title={getText('common.tabs.history')} isScrollable={false}>
      <HistoryList
        scans={query.data?.pages.flatMap((page) => page.scans) ?? []}
        masksPhi={clinicalMode}
        header={header}
        emptyState={<EmptyHistory query={query} isFiltered={Boolean(verdict || filters.searchText)} />}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
});
