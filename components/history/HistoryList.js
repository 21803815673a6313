import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { SectionTitle } from '../SectionTitle';
import { showToast } from '../Toast';
import { HistoryRow } from './HistoryRow';

function getDayTitle(createdAt, now) {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount === 0) return getText('history.today');
  return dayCount === 1 ? getText('history.yesterday') : formatDate(createdAt);
}

// With keys by position, a search updates the mounted rows, which is faster than mounting new ones.
const getIndexKey = (_scan, index) => String(index);

// At the top, where each search lands, few rows are mounted. Scrolling needs more of them ahead.
const RESTING_WINDOW = { windowSize: 2, maxToRenderPerBatch: 3 };
const SCROLLING_WINDOW = { windowSize: 11, maxToRenderPerBatch: 10 };

export const HistoryList = memo(function HistoryList({ ref, scans, masksPhi, onEndReached }) {
  const { clock, scanHistory } = useServices();
  const [hasScrolled, setHasScrolled] = useState(false);
  const [isSwiping, setIsSwiping] = useState(false);
  const deleteScan = useSaveAction(scanHistory.deleteScan, {
    onSuccess: () => showToast(getText('history.deleted')),
  });

  function renderScan({ item: scan, index }) {
    const startsDay =
      index === 0 || differenceInCalendarDays(scans[index - 1].createdAt, scan.createdAt) !== 0;
    return (
      <View style={styles.item}>
        {startsDay && (
          <SectionTitle style={styles.dayTitle}>{getDayTitle(scan.createdAt, clock.getTime())}</SectionTitle>
        )}
        <HistoryRow scan={scan} masksPhi={masksPhi} onDelete={deleteScan} onDragChange={setIsSwiping} />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      data={scans}
      renderItem={renderScan}
      keyExtractor={getIndexKey}
      initialNumToRender={8}
      {...(hasScrolled ? SCROLLING_WINDOW : RESTING_WINDOW)}
      onScroll={({ nativeEvent }) => setHasScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEnabled={!isSwiping}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Layout.screenPadding, paddingBottom: 8 },
  item: { paddingBottom: 10 },
  dayTitle: { paddingTop: 8, paddingBottom: 8 },
});
