import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { AuditEntryRow } from '../components/clinical/AuditEntryRow';
import { VerificationResult } from '../components/clinical/VerificationResult';
import { ModalScreen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { showToast } from '../components/Toast';
import { Layout } from '../constants/Layout';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';

function EmptyTrail({ query }) {
  if (query.isPending) return <LoadingState />;
  if (query.isSuccess) return <StateMessage icon="receipt-outline" {...getText('clinical.trail.empty')} />;
  return (
    <StateMessage icon="alert-circle-outline" {...getText('clinical.trail.loadFailed')}>
      <Button label={getText('common.tryAgain')} onPress={() => query.refetch()} />
    </StateMessage>
  );
}

function TrailActions({ verification }) {
  const { auditTrail } = useServices();
  const trailExport = useMutation({
    mutationFn: () => auditTrail.exportTrail(),
    onError: () => showToast(getText('clinical.trail.exportFailed')),
  });

  return (
    <View style={styles.actions}>
      <Button
        icon="shield-checkmark-outline"
        label={getText('clinical.trail.verify')}
        isBusy={verification.isPending}
        style={styles.action}
        onPress={() => verification.mutate()}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={getText('clinical.trail.export')}
        isBusy={trailExport.isPending}
        style={styles.action}
        onPress={() => trailExport.mutate()}
      />
    </View>
  );
}

export default function AuditTrailScreen() {
  const { auditTrail } = useServices();
  const list = useRef(null);
  const query = useInfiniteQuery({
    queryKey: ['auditEntries'],
    queryFn: ({ pageParam }) => auditTrail.listEntries(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const verification = useMutation({
    mutationFn: () => auditTrail.verifyTrail(),
    onSuccess: () => list.current?.scrollToOffset({ offset: 0 }),
    onError: () => showToast(getText('clinical.trail.verifyFailed')),
  });

  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  const title = getText('clinical.trail.title');
  if (entries.length === 0) {
    return (
      <ModalScreen title={title}>
        <EmptyTrail query={query} />
      </ModalScreen>
    );
  }

  const brokenSeq = verification.data?.firstBreak?.seq;
  const header = (
    <View style={styles.header}>
      {verification.data && <VerificationResult verification={verification.data} />}
      <Banner message={getText('clinical.trail.backupNote')} />
      <SectionTitle>{getText('clinical.trail.entryCount', { count: entries[0].seq })}</SectionTitle>
    </View>
  );
  return (
    <ModalScreen title={title} isScrollable={false} footer={<TrailActions verification={verification} />}>
      <FlatList
        ref={list}
        tabIndex={0}
        data={entries}
        keyExtractor={(entry) => String(entry.seq)}
        renderItem={({ item }) => <AuditEntryRow entry={item} isBroken={item.seq === brokenSeq} />}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: Layout.screenPadding, paddingTop: 4 },
  header: { gap: Layout.cardGap },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
