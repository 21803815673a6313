import { StyleSheet, View } from 'react-native';

import { VERDICT_ICONS } from '../../constants/Icons';
import { getText } from '../../locales';
import { truncateStart } from '../../utils/displayText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionTitle } from '../SectionTitle';

const MAX_HOST_LENGTH = 60;

function HopRow({ number, host, isDangerous }) {
  const label = isDangerous ? getText('browser.chain.dangerousHop', { host }) : host;
  return (
    <View accessible role="listitem" aria-label={label} style={styles.hop}>
      <AppText variant="code" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <AppText
        testID="hop-host"
        variant="code"
        tone={isDangerous ? 'dangerous' : undefined}
        style={styles.host}
      >
        {truncateStart(host, MAX_HOST_LENGTH)}
      </AppText>
      {isDangerous && <Icon name={VERDICT_ICONS.dangerous} size={16} tone="dangerous" />}
    </View>
  );
}

export function RedirectChain({ hops, maskText }) {
  return (
    <View style={styles.chain}>
      <SectionTitle>{getText('browser.chain.count', { count: hops.length - 1 })}</SectionTitle>
      <View role="list" aria-label={getText('browser.chain.label')}>
        {hops.map(({ link, isDangerous }, index) => (
          <HopRow key={index} number={index + 1} host={maskText(link.host)} isDangerous={isDangerous} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { gap: 2 },
  hop: { flexDirection: 'row', gap: 8, paddingVertical: 1 },
  number: { minWidth: 16 },
  host: { flexShrink: 1, writingDirection: 'ltr' },
});
