import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';

/** The app stores no copy of the picture, so an icon replaces one that was deleted. */
export function AnalyzedImage({ uri, label = '', contentFit, style }) {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, { backgroundColor: colors.tones.neutral.tint }, style]}>
      {failedUri === uri ? (
        <Icon name="image-outline" size={32} tone="secondary" />
      ) : (
        <Image
          source={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
