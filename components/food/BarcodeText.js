import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';

/** Shows a UPC-A key with the 12 digits that are printed on the pack. */
export function BarcodeText({ barcode, isCentered = false }) {
  return (
    <AppText variant="code" tone="secondary" selectable style={isCentered && styles.centered}>
      {barcode.replace(/^0(?=\d{12}$)/, '')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center', marginBottom: 8 },
});
