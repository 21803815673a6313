import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

export const IconTile = memo(function IconTile({ name, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
