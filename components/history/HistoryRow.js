import { router } from 'expo-router';
import { createContext, memo, useContext, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { getScanRoute } from '../../utils/navigation';
import { getScanTitle } from '../../utils/scanTitle';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ScanSummary } from './ScanSummary';

const DELETE_BUTTON_WIDTH = 72;
const OPEN_OFFSET = -(DELETE_BUTTON_WIDTH + 8);

// The scan reaches the two buttons by context, so a new scan does not render the costly SwipeRow again.
const RowContext = createContext(null);

function DeleteButton() {
  const { scan, title, isSwiped, onDelete } = useContext(RowContext);
  const { colors } = useTheme();
  if (!isSwiped) return null;
  return (
    <Touchable
      aria-label={getText('history.deleteScan', { title })}
      style={[styles.deleteButton, { backgroundColor: colors.destructiveButton }]}
      onPress={() => onDelete(scan.id)}
    >
      <Icon name="trash-outline" color={colors.onButton} />
    </Touchable>
  );
}

function ScanButton() {
  const { scan, title, onDelete, onPress } = useContext(RowContext);
  const { colors } = useTheme();
  return (
    <Touchable
      testID="history-row"
      accessibilityActions={[{ name: 'delete', label: getText('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(scan.id)}
      style={[styles.row, { backgroundColor: colors.card }]}
      onPress={onPress}
    >
      <ScanSummary scan={scan} title={title} />
    </Touchable>
  );
}

const SwipeFrame = memo(function SwipeFrame({ ref, onSwipedChange, onDragChange }) {
  return (
    <SwipeRow
      ref={ref}
      disableRightSwipe
      // The default of 2 points would turn an unsteady tap into a swipe.
      directionalDistanceChangeThreshold={8}
      closeOnRowPress={false}
      rightOpenValue={OPEN_OFFSET}
      stopRightSwipe={OPEN_OFFSET * 1.5}
      swipeGestureBegan={() => onSwipedChange(true)}
      onRowDidClose={() => onSwipedChange(false)}
      setScrollEnabled={(isScrollEnabled) => onDragChange(!isScrollEnabled)}
      recalculateHiddenLayout
    >
      <View style={styles.hiddenLayer}>
        <DeleteButton />
      </View>
      <ScanButton />
    </SwipeRow>
  );
});

export const HistoryRow = memo(function HistoryRow({ scan, masksPhi, onDelete, onDragChange }) {
  const swipeRow = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const title = getScanTitle(scan, { masksPhi });

  // The list reuses a row for another scan, which must not inherit the open Delete button.
  useLayoutEffect(() => swipeRow.current.closeRowWithoutAnimation(), [scan.id]);

  function handlePress() {
    if (isSwiped) swipeRow.current.closeRow();
    else router.push(getScanRoute(scan));
  }

  return (
    <RowContext value={{ scan, title, isSwiped, onDelete, onPress: handlePress }}>
      <SwipeFrame ref={swipeRow} onSwipedChange={setIsSwiped} onDragChange={onDragChange} />
    </RowContext>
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
  hiddenLayer: { flex: 1, alignItems: 'flex-end' },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    borderRadius: Layout.cardRadius,
  },
});
