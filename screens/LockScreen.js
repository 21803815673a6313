import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { StateMessage } from '../components/StateMessage';
import { showToast } from '../components/Toast';
import { Layout } from '../constants/Layout';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useHasPasscode } from '../hooks/useHasPasscode';
import { getText } from '../locales';

export function LockScreen() {
  const { clinicalMode } = useServices();
  const { colors, isDark } = useTheme();
  const hasPasscode = useHasPasscode();
  const { mutate: unlockSession, ...attempt } = useMutation({
    mutationFn: () => clinicalMode.unlockSession(),
    onSuccess: (outcome) => outcome === 'unrecorded' && showToast(getText('clinical.lock.unrecorded')),
  });

  useEffect(() => {
    if (hasPasscode) unlockSession();
  }, [hasPasscode, unlockSession]);

  const cannotLock = hasPasscode === false;
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        {cannotLock ? (
          <StateMessage icon="lock-open" tone="suspicious" {...getText('clinical.lock.noPasscode')} />
        ) : (
          <StateMessage icon="lock-closed" tone="accent" {...getText('clinical.lock.locked')} />
        )}
        {(attempt.isError || attempt.data === 'refused') && (
          <Banner tone="suspicious" icon="alert-circle" message={getText('clinical.lock.refused')} />
        )}
        <Button
          label={getText(cannotLock ? 'clinical.lock.continue' : 'clinical.lock.action')}
          isBusy={attempt.isPending}
          onPress={() => unlockSession()}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: Layout.cardGap, padding: Layout.screenPadding },
});
