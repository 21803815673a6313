import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Fonts } from '../../constants/Fonts';
import { PaywallColors } from '../../constants/PaywallColors';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function PaywallButton({ label, isBusy = false, ...touchableProps }) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...touchableProps}>
      <LinearGradient colors={PaywallColors.buttonGradient} start={[0, 0]} end={[1, 0]} style={styles.button}>
        {isBusy && <ActivityIndicator color={PaywallColors.onButton} aria-hidden />}
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
    borderRadius: 20,
  },
  label: { flexShrink: 1, color: PaywallColors.onButton, fontFamily: Fonts.bold, fontSize: 18 },
});
