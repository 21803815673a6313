import { MAX_HOP_COUNT, MAX_PAGE_BYTES } from '@wary/core/browser';
import { ScrollView, StyleSheet } from 'react-native';

import { getText } from '../../locales';
import { HOP_TIMEOUT_MS } from '../../services/browser/followChain';
import { closeScreen } from '../../utils/navigation';
import { Button } from '../Button';
import { StateMessage } from '../StateMessage';

const LIMITS = {
  maxHopCount: MAX_HOP_COUNT,
  maxMegabytes: MAX_PAGE_BYTES / 1_000_000,
  timeoutSeconds: HOP_TIMEOUT_MS / 1000,
};

const STOPS = {
  dangerous: { icon: 'hand-left', tone: 'dangerous', canConfirm: true },
  unencrypted: { icon: 'lock-open', tone: 'suspicious', canConfirm: true, canRetry: true },
  privateHost: { icon: 'home', tone: 'suspicious' },
  notWeb: { icon: 'apps', tone: 'suspicious' },
  longAddress: { icon: 'link', tone: 'suspicious' },
  tooManyHops: { icon: 'shuffle', tone: 'suspicious' },
  loop: { icon: 'repeat', tone: 'suspicious' },
  download: { icon: 'download-outline' },
  tooLarge: { icon: 'document-outline' },
  notFound: { icon: 'search-outline' },
  timeout: { icon: 'time-outline', canRetry: true },
  unreachable: { icon: 'cloud-offline-outline', canRetry: true },
  siteError: { icon: 'alert-circle-outline', canRetry: true },
  unreadable: { icon: 'alert-circle-outline', canRetry: true },
};

/** Fills the page area. The first button always leaves the page. */
function VisitMessage({ session, visit, children, ...messageProps }) {
  return (
    <ScrollView role="alert" contentContainerStyle={styles.content}>
      <StateMessage {...messageProps}>
        {visit.canGoBack ? (
          <Button label={getText('common.back')} onPress={session.goBack} />
        ) : (
          <Button label={getText('browser.backToVerdict')} onPress={closeScreen} />
        )}
        {children}
      </StateMessage>
    </ScrollView>
  );
}

/** Says why the chain stopped before a page. */
export function StopMessage({ session, visit }) {
  const { canConfirm, canRetry, icon, tone } = STOPS[visit.stopReason];
  const getStopText = (name) =>
    getText(`browser.stops.${visit.stopReason}.${name}`, {
      ...LIMITS,
      domain: visit.maskText(visit.link.domain),
    });

  return (
    <VisitMessage
      session={session}
      visit={visit}
      icon={icon}
      tone={tone}
      title={getStopText('title')}
      message={getStopText('message')}
    >
      {canConfirm && (
        <Button variant="secondary" label={getStopText('action')} onPress={session.confirmStop} />
      )}
      {canRetry && (
        <Button variant="secondary" label={getText('common.tryAgain')} onPress={session.retryVisit} />
      )}
    </VisitMessage>
  );
}

export function PasswordBlock({ session, visit }) {
  const { link, maskText } = visit;
  const { scannedLink } = session;
  const reason = link.domain === scannedLink.domain ? 'unsafeSite' : 'otherSite';
  const domains = { domain: maskText(link.domain), scannedDomain: maskText(scannedLink.domain) };

  return (
    <VisitMessage
      session={session}
      visit={visit}
      icon="key"
      tone="dangerous"
      title={getText('browser.passwordBlock.title')}
      message={getText(`browser.passwordBlock.${reason}`, domains)}
    >
      <Button
        variant="secondary"
        label={getText('browser.passwordBlock.showReadOnly')}
        onPress={session.showReadOnly}
      />
    </VisitMessage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
