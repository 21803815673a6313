import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A radio group of pills. `options` is a list of `{ value, label }`. */
export function ChoiceChips({ label, options, selectedValue, onSelect }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const backgroundColor = isSelected ? colors.accentButton : colors.tones.neutral.tint;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
          >
            <View style={[styles.pill, { backgroundColor }]}>
              <AppText variant="bodyStrong" style={[styles.label, isSelected && { color: colors.onButton }]}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** ChoiceChips on one line that scrolls from edge to edge of the screen. */
export const FilterChips = memo(function FilterChips(choiceProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <ChoiceChips {...choiceProps} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  pill: { alignItems: 'center', paddingHorizontal: 14, paddingVertical: 6, borderRadius: Layout.pillRadius },
  label: { fontSize: 14 },
  scroller: { marginHorizontal: -Layout.screenPadding },
  scrollerContent: { paddingHorizontal: Layout.screenPadding },
});
