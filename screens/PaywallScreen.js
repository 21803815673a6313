import { RESOURCES } from '@wary/core/quota';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/IconButton';
import { PaywallIntro } from '../components/pro/PaywallIntro';
import { PaywallLinks } from '../components/pro/PaywallLinks';
import { PlanPicker } from '../components/pro/PlanPicker';
import { showToast } from '../components/Toast';
import { Layout } from '../constants/Layout';
import { PaywallColors } from '../constants/PaywallColors';
import { usePro } from '../contexts/ProContext';
import { ThemeProvider } from '../contexts/ThemeContext';
import { useEntitlement } from '../hooks/useEntitlement';
import { useStoreActions } from '../hooks/useStoreActions';
import { getText } from '../locales';
import { closeScreen } from '../utils/navigation';

const REASONS = new Set([...RESOURCES, 'clinical', 'upgrade', 'changePlan']);

export default function PaywallScreen() {
  const params = useLocalSearchParams();
  const { registerPaywall } = usePro();
  const { isPro, plan } = useEntitlement();
  const { runningAction, outcome, purchasePlan, restorePurchases } = useStoreActions();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const reason = REASONS.has(params.reason) ? params.reason : 'upgrade';
  const isChangingPlan = reason === 'changePlan';
  // Pro can also arrive from a restore, an approval or a purchase made outside the app.
  const isComplete = isChangingPlan ? outcome === 'subscribed' : isPro;

  useEffect(() => registerPaywall(), [registerPaywall]);

  useEffect(() => {
    if (!isComplete || !isFocused) return;
    if (isChangingPlan) showToast(getText('pro.confirmations.planChanged'));
    closeScreen();
  }, [isComplete, isFocused, isChangingPlan]);

  return (
    <ThemeProvider mode="dark">
      {isFocused && <StatusBar style="light" />}
      <LinearGradient testID="paywall" colors={PaywallColors.backgroundGradient} style={styles.fill}>
        <View style={[styles.fill, Platform.OS !== 'ios' && { marginTop: insets.top }]}>
          <View style={styles.close}>
            <IconButton icon="close" label={getText('common.close')} onPress={closeScreen} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Layout.screenPadding }]}
          >
            <PaywallIntro reason={reason} />
            <PlanPicker
              currentPlanId={isChangingPlan ? plan : null}
              runningAction={runningAction}
              outcome={outcome}
              onPurchase={purchasePlan}
            />
            <PaywallLinks runningAction={runningAction} onRestore={restorePurchases} />
          </ScrollView>
        </View>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  close: {
    position: 'absolute',
    top: 8,
    right: 8,
    zIndex: 1,
    borderRadius: Layout.pillRadius,
    backgroundColor: PaywallColors.backgroundGradient[0],
  },
  content: { gap: Layout.cardGap, paddingHorizontal: 24, paddingTop: 14 },
});
