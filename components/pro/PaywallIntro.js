import { DAILY_LIMITS } from '@wary/core/quota';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Fonts } from '../../constants/Fonts';
import { PaywallColors } from '../../constants/PaywallColors';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// On a shorter screen the emblem would push the plans out of view.
const MIN_HEIGHT_FOR_EMBLEM = 740;

const BENEFIT_ICONS = {
  scans: 'infinite-outline',
  browser: 'globe-outline',
  images: 'sparkles-outline',
  clinical: 'medkit-outline',
};

/** The title, why the Paywall opened and what Pro includes. */
export function PaywallIntro({ reason }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_HEIGHT_FOR_EMBLEM && (
        <View style={styles.emblem}>
          <Icon name="shield-checkmark-outline" size={44} color={PaywallColors.accent} />
        </View>
      )}
      <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {getText('pro.title')}
      </AppText>
      <AppText tone="secondary" style={styles.reason}>
        {getText(`pro.reasons.${reason}`, { limit: DAILY_LIMITS[reason] })}
      </AppText>
      <View role="list" style={styles.benefits}>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <View key={benefit} role="listitem" style={styles.benefit}>
            <Icon name={icon} tone="secondary" />
            <AppText style={styles.benefitText}>{getText(`pro.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, paddingBottom: 8 },
  emblem: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 28,
    marginBottom: 8,
    borderRadius: 20,
    backgroundColor: PaywallColors.card,
    boxShadow: `0 0 25px ${PaywallColors.glow}`,
  },
  title: { color: PaywallColors.accent, textAlign: 'center' },
  reason: { fontSize: 14, lineHeight: 19, textAlign: 'center' },
  benefits: { gap: 11, marginTop: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  benefitText: { flex: 1, fontFamily: Fonts.medium, fontSize: 16, letterSpacing: -0.3 },
});
