import { ScrollView, StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { getSummaryText } from '../../utils/checkText';
import { truncateStart } from '../../utils/displayText';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { VerdictChip } from '../VerdictChip';
import { RedirectChain } from './RedirectChain';

const MAX_SUBDOMAIN_LENGTH = 20;

function HostName({ host, domain }) {
  const domainIndex = Math.max(0, host.lastIndexOf(domain));
  return (
    <AppText testID="browser-host" variant="code" tone="secondary" style={styles.host}>
      {truncateStart(host.slice(0, domainIndex), MAX_SUBDOMAIN_LENGTH)}
      <AppText variant="code" style={[styles.host, styles.domain]}>
        {host.slice(domainIndex)}
      </AppText>
    </AppText>
  );
}

/** The last hop's host and verdict, and the chain that led there. */
export function AddressBar({ visit }) {
  const { colors } = useTheme();
  const { hops, link, maskText, result, verdict } = visit;
  const isHidden = verdict === 'hidden';

  return (
    <ScrollView
      testID="address-bar"
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.separator }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.address}>
        <HostName host={maskText(link.host)} domain={link.domain} />
        {isHidden && (
          <Chip icon="eye-off" tone="suspicious" label={getText('browser.destinationHidden.label')} />
        )}
        {verdict && !isHidden && <VerdictChip verdict={verdict} />}
        {link.protocol === 'http:' && (
          <Chip icon="lock-open" tone="suspicious" label={getText('browser.notEncrypted')} />
        )}
      </View>
      {verdict && (
        <AppText variant="hint" tone="secondary">
          {isHidden ? getText('browser.destinationHidden.message') : maskText(getSummaryText(result))}
        </AppText>
      )}
      {hops.length > 1 && <RedirectChain hops={hops} maskText={maskText} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '42%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: 6, paddingHorizontal: Layout.screenPadding, paddingVertical: 10 },
  address: { minHeight: 26, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  host: { flexGrow: 1, flexShrink: 1, fontSize: 15, lineHeight: 21, writingDirection: 'ltr' },
  domain: { fontWeight: '700' },
});
