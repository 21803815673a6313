import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../AppText';
import { ListCard } from '../Card';

function getFindingText({ name, finding, params }) {
  const text = getText(`aiImage.signals.${name}.${finding}`, params);
  return params?.generator ? getText('aiImage.namedGenerator', { ...params, finding: text }) : text;
}

function SignalRow({ signal }) {
  const title = getText(`aiImage.signals.${signal.name}.title`);
  const finding = getFindingText(signal);
  const value = signal.value.toFixed(2);
  const weight = getText('aiImage.result.weight', { percent: Math.round(signal.weight * 100) });
  const label = getText('aiImage.result.signalLabel', { title, value, weight, finding });

  return (
    <View testID="ai-signal" accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="hint" tone="secondary">
          {finding}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="bodyStrong">{value}</AppText>
        <AppText variant="hint" tone="secondary" maxFontSizeMultiplier={1.4}>
          {weight}
        </AppText>
      </View>
    </View>
  );
}

export function SignalList({ signals }) {
  return (
    <ListCard title={getText('aiImage.result.signalsTitle')}>
      {signals.map((signal) => (
        <SignalRow key={signal.name} signal={signal} />
      ))}
      <AppText variant="hint" tone="secondary" style={styles.hint}>
        {getText('aiImage.result.signalsHint')}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  hint: { paddingVertical: 10 },
});
