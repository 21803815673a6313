import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { showToast } from '../Toast';
import { Touchable } from '../Touchable';

function Footnote({ tone = 'secondary', children }) {
  return (
    <AppText variant="hint" tone={tone} style={styles.footnote}>
      {children}
    </AppText>
  );
}

/** Open data licences ask for a link, so a credit that holds an https address opens it. */
function Credit({ credit }) {
  const { externalApps } = useServices();
  const url = /https:\/\/[^\s)]*[\w/]/.exec(credit)?.[0];
  if (!url) return <Footnote>{credit}</Footnote>;

  const openSource = () => externalApps.openUrl(url).catch(() => showToast(getText('verdict.openFailed')));
  return (
    <Touchable role="link" onPress={openSource}>
      <Footnote tone="accent">{credit}</Footnote>
    </Touchable>
  );
}

export function ProductFootnotes({ product: { credit, fetchedAt } }) {
  return (
    <View style={styles.footnotes}>
      {Boolean(credit) && <Credit credit={credit} />}
      <Footnote>{getText('food.lookedUpOn', { date: formatDate(fetchedAt) })}</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
  footnote: { textAlign: 'center' },
});
