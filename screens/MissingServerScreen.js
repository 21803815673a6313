import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet, Text, View } from 'react-native';

import { Colors } from '../constants/Colors';
import { getText } from '../locales';

/** Replaces the whole app in a build without an https server address, so that such a build cannot ship unnoticed. */
export default function MissingServerScreen() {
  return (
    <View style={styles.screen} onLayout={() => SplashScreen.hide()}>
      <Text style={styles.text}>{getText('common.missingServer')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: Colors.light.page },
  text: { fontSize: 17, textAlign: 'center', color: Colors.light.text },
});
