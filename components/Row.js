import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** A list row. With `onPress` it is a button, and ends in a chevron unless `trailing` is given. */
export function Row({ icon, tone, label, hint, trailing, onPress, ...touchableProps }) {
  const chevron = onPress && <Icon name="chevron-forward" size={18} tone="secondary" />;
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="hint" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={rowProps.label}
      style={styles.toggle}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      trackColor={{ true: colors.tones.safe.fill, false: colors.tones.neutral.fill }}
      thumbColor={colors.onButton}
      activeThumbColor={colors.onButton}
    />
  );
  return <Row {...rowProps} trailing={toggle} />;
}

/** A label and its value on one line; a long value wraps below the label. */
export function ValueRow({ label, value, isMonospace = false }) {
  return (
    <View style={styles.valueRow} accessible>
      <AppText tone="secondary">{label}</AppText>
      <AppText
        variant={isMonospace ? 'code' : 'bodyStrong'}
        style={[styles.value, isMonospace && styles.bold]}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  toggle: { alignSelf: 'center' },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 8,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
  bold: { fontWeight: '700' },
});
