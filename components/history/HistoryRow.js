import { router } from 'expo-router';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { getPayloadIcon } from '../../constants/Icons';
import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { formatTime } from '../../utils/dates';
import { getScanRoute } from '../../utils/navigation';
import { getScanTitle } from '../../utils/scanTitle';
import { AppText } from '../AppText';
import { ProductChip } from '../food/ProductChip';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { VerdictChip } from '../VerdictChip';

const DELETE_BUTTON_WIDTH = 72;
const OPEN_OFFSET = -(DELETE_BUTTON_WIDTH + 8);
// Below this width, in units of text size, the chip moves under the title.
const MIN_SINGLE_LINE_WIDTH = 340;

export const HistoryRow = memo(function HistoryRow({ scan, masksPhi, onDelete, onSwipeChange }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const swipeRow = useRef(null);
  const [swipedScanId, setSwipedScanId] = useState(null);
  const isSwiped = swipedScanId === scan.id;

  // The list reuses a row for another scan, which must not inherit the open Delete button.
  useLayoutEffect(() => {
    if (swipedScanId && !isSwiped) swipeRow.current.closeRowWithoutAnimation();
  }, [swipedScanId, isSwiped]);

  const isProduct = scan.kind !== 'qr';
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const title = getScanTitle(scan, { masksPhi });
  const typeLabel = getText(isProduct ? 'history.product' : `payloads.kinds.${scan.payloadKind}`);
  const chip = isProduct ? <ProductChip scan={scan} /> : <VerdictChip verdict={scan.verdict} />;

  function handlePress() {
    if (isSwiped) swipeRow.current.closeRow();
    else router.push(getScanRoute(scan));
  }

  return (
    <SwipeRow
      ref={swipeRow}
      disableRightSwipe
      // The default of 2 points would turn an unsteady tap into a swipe.
      directionalDistanceChangeThreshold={8}
      closeOnRowPress={false}
      rightOpenValue={OPEN_OFFSET}
      stopRightSwipe={OPEN_OFFSET * 1.5}
      swipeGestureBegan={() => setSwipedScanId(scan.id)}
      onRowDidClose={() => setSwipedScanId(null)}
      setScrollEnabled={(isScrollEnabled) => onSwipeChange(!isScrollEnabled)}
      recalculateHiddenLayout
    >
      <View style={styles.hiddenLayer}>
        {isSwiped && (
          <Touchable
            aria-label={getText('history.deleteScan', { title })}
            style={[styles.deleteButton, { backgroundColor: colors.destructiveButton }]}
            onPress={() => onDelete(scan.id)}
          >
            <Icon name="trash-outline" color={colors.onButton} />
          </Touchable>
        )}
      </View>
      <Touchable
        testID="history-row"
        accessibilityActions={[{ name: 'delete', label: getText('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(scan.id)}
        style={[styles.row, { backgroundColor: colors.card }]}
        onPress={handlePress}
      >
        <IconTile name={getPayloadIcon(scan.payloadKind, scan.payloadType)} />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode={scan.payloadType === 'url' ? 'head' : 'tail'}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText variant="hint" tone="secondary">
            {typeLabel} · {formatTime(scan.createdAt)}
          </AppText>
          {isNarrow && chip}
        </View>
        {!isNarrow && chip}
      </Touchable>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: Layout.cardRadius,
    boxShadow: Layout.cardShadow,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  title: { alignSelf: 'stretch' },
  hiddenLayer: { flex: 1, alignItems: 'flex-end' },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    borderRadius: Layout.cardRadius,
  },
});
