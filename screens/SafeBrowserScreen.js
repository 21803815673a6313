import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AddressBar } from '../components/browser/AddressBar';
import { BrowserToolbar } from '../components/browser/BrowserToolbar';
import { SandboxedPage } from '../components/browser/SandboxedPage';
import { PasswordBlock, StopMessage } from '../components/browser/VisitMessages';
import { Button } from '../components/Button';
import { ModalScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { useServices } from '../contexts/ServicesContext';
import { useBrowserVisit } from '../hooks/useBrowserVisit';
import { getText } from '../locales';

function VisitContent({ session, visit }) {
  if (visit.stopReason) return <StopMessage session={session} visit={visit} />;
  if (!visit.page) return <LoadingState message={getText('browser.loading')} />;
  // The block replaces the page, so that no script keeps running and no field keeps the keyboard.
  if (visit.isPasswordBlocked && !visit.isReadOnly) return <PasswordBlock session={session} visit={visit} />;
  return <SandboxedPage session={session} visit={visit} />;
}

function BrowserSession({ session }) {
  const visit = useBrowserVisit(session);

  useEffect(() => {
    if (Platform.OS !== 'android' || !visit.canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      session.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [session, visit.canGoBack]);

  return (
    <ModalScreen
      title={getText('browser.title')}
      isScrollable={false}
      footer={!visit.stopReason && <BrowserToolbar session={session} visit={visit} />}
    >
      <AddressBar visit={visit} />
      <VisitContent session={session} visit={visit} />
    </ModalScreen>
  );
}

export default function SafeBrowserScreen() {
  const { id: scanId } = useLocalSearchParams();
  const { safeBrowser } = useServices();
  useEffect(() => () => safeBrowser.closeSession(scanId), [safeBrowser, scanId]);

  const session = safeBrowser.getSession(scanId);
  if (session) return <BrowserSession session={session} />;

  const { action, ...closedMessage } = getText('browser.closed');
  return (
    <ModalScreen title={getText('browser.title')}>
      <StateMessage icon="globe-outline" {...closedMessage}>
        <Button label={action} onPress={() => router.dismissTo('/history')} />
      </StateMessage>
    </ModalScreen>
  );
}
