import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PaywallColors } from '../../constants/PaywallColors';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

function TextButton({ label, isBusy = false, ...touchableProps }) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} style={styles.button} {...touchableProps}>
      {isBusy && <ActivityIndicator color={PaywallColors.accent} aria-hidden />}
      <AppText>{label}</AppText>
    </Touchable>
  );
}

function Separator() {
  return <AppText aria-hidden>·</AppText>;
}

export function PaywallLinks({ runningAction, onRestore }) {
  return (
    <View style={styles.links}>
      <TextButton
        label={getText('pro.paywall.restore')}
        isBusy={runningAction === 'restore'}
        disabled={runningAction !== null}
        onPress={onRestore}
      />
      <Separator />
      <TextButton label={getText('pro.paywall.terms')} onPress={() => router.push('/terms')} />
      <Separator />
      <TextButton label={getText('pro.paywall.privacy')} onPress={() => router.push('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -8,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 8 },
});
