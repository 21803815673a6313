import { StyleSheet, TextInput, View } from 'react-native';

import { Fonts } from '../../constants/Fonts';
import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export function SearchField({ value, onChangeText, onFocus }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        aria-label={getText('history.search')}
        placeholder={getText('history.search')}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={getText('history.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: Layout.controlRadius,
    boxShadow: Layout.cardShadow,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 8,
    fontFamily: Fonts.regular,
    fontSize: 16,
  },
});
