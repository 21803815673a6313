import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { getPayloadIcon } from '../../constants/Icons';
import { getText } from '../../locales';
import { formatTime } from '../../utils/dates';
import { AppText } from '../AppText';
import { ProductChip } from '../food/ProductChip';
import { IconTile } from '../IconTile';
import { VerdictChip } from '../VerdictChip';

// Below this width, in units of text size, the chip moves under the title.
const MIN_SINGLE_LINE_WIDTH = 340;

/** The type icon, title, time and verdict of a History row. */
export function ScanSummary({ scan, title }) {
  const { width, fontScale } = useWindowDimensions();
  const isProduct = scan.kind !== 'qr';
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const typeLabel = getText(isProduct ? 'history.product' : `payloads.kinds.${scan.payloadKind}`);
  const chip = isProduct ? <ProductChip scan={scan} /> : <VerdictChip verdict={scan.verdict} />;

  return (
    <>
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
        <AppText variant="hint" tone="secondary">{`${typeLabel} · ${formatTime(scan.createdAt)}`}</AppText>
        {isNarrow && chip}
      </View>
      {!isNarrow && chip}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  title: { alignSelf: 'stretch' },
});
