import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { findDomainRange } from '../../utils/domainRange';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { VerdictChip } from '../VerdictChip';
import { LinkHeading } from './LinkHeading';
import { RawText } from './RawText';

const MAX_SHOWN_LINKS = 5;

/** The links inside a text, a contact or another link, worst first. */
export function InnerLinksCard({ links }) {
  const hiddenCount = links.length - MAX_SHOWN_LINKS;
  return (
    <ListCard title={getText('verdict.linksInside', { count: links.length })}>
      {links.slice(0, MAX_SHOWN_LINKS).map((link, index) => (
        <View key={index} style={styles.link}>
          <View style={styles.heading}>
            <LinkHeading link={link} />
            <VerdictChip verdict={link.verdict} />
          </View>
          <RawText text={link.href} emphasis={findDomainRange(link.href, link.domain)} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="hint" tone="secondary" style={styles.link}>
          {getText('verdict.moreLinks', { count: hiddenCount })}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  link: { gap: 8, paddingVertical: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
