import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

/** The first row of the card. `chip` moves below the title when the two do not fit side by side. */
export function CertificateHeadline({ leading, title, message, chip }) {
  return (
    <View style={styles.headline} accessible>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          {message && (
            <AppText variant="hint" tone="secondary">
              {message}
            </AppText>
          )}
        </View>
        {chip}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  leading: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
