import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { DocumentScreen } from '../components/about/DocumentScreen';
import { getText } from '../locales';

export default function AboutScreen() {
  return (
    <DocumentScreen textKey="about.about">
      <View style={styles.identity}>
        <Image
          source={require('../assets/images/icon.png')}
          accessibilityLabel={getText('common.appName')}
          style={styles.icon}
        />
        <AppText variant="display">{getText('common.appName')}</AppText>
        <AppText variant="label">{getText('about.tagline')}</AppText>
        <AppText variant="hint" tone="secondary">
          {getText('about.version', { version: Constants.expoConfig.version })}
        </AppText>
      </View>
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingVertical: 16 },
  icon: { width: 88, height: 88, marginBottom: 8, borderRadius: 20 },
});
