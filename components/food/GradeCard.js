import { StyleSheet, View } from 'react-native';

import { GradeColors } from '../../constants/GradeColors';
import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { ListCard } from '../Card';

/** `scale` is 'nutriScore' or 'nova'; `grade` is null when the product has none. */
function GradeRow({ scale, grade }) {
  const { neutral } = useTheme().colors.tones;
  const { fill, text } = grade ? GradeColors[scale][grade] : { fill: neutral.tint, text: neutral.text };
  const symbol = grade ? String(grade).toUpperCase() : '?';

  return (
    <View style={styles.row} accessible>
      <View style={[styles.chip, { backgroundColor: fill }]} aria-hidden>
        <AppText variant="display" allowFontScaling={false} style={{ color: text }}>
          {symbol}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">
          {getText(`food.${scale}.${grade ? 'graded' : 'name'}`, { grade: symbol })}
        </AppText>
        <AppText variant="hint" tone="secondary">
          {getText(grade ? `food.${scale}.meanings.${grade}` : 'food.notGraded')}
        </AppText>
      </View>
    </View>
  );
}

export function GradeCard({ product }) {
  return (
    <ListCard>
      <GradeRow scale="nutriScore" grade={product.nutriScore} />
      <GradeRow scale="nova" grade={product.nova} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  chip: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Layout.controlRadius,
  },
  texts: { flex: 1, gap: 1 },
});
