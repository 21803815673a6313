import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layout } from '../../constants/Layout';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

/** A card in place of the camera. It sits at the top, where the keyboard does not cover it. */
export function ScanPanel({ title, onClose, children }) {
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      style={{ marginTop: insets.top }}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={getText('common.cancel')} onPress={onClose} />
        </View>
        {children}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: Layout.screenPadding },
  card: { paddingTop: 8 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
});
