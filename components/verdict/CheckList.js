import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { getCheckReason, getCheckTitle } from '../../utils/checkText';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { Icon } from '../Icon';

// In display order: what needs attention comes first.
const APPEARANCE_BY_GROUP = {
  fail: { icon: 'close-circle', tone: 'dangerous' },
  warn: { icon: 'alert-circle', tone: 'suspicious' },
  pass: { icon: 'checkmark-circle', tone: 'safe' },
  notApplicable: { icon: 'remove-circle-outline', tone: 'secondary' },
};

const getGroup = (check) => (check.applies ? check.status : 'notApplicable');

function CheckRow({ check }) {
  const { icon, tone } = APPEARANCE_BY_GROUP[getGroup(check)];
  const title = getCheckTitle(check);
  const reason = getCheckReason(check);
  const label = getText('verdict.checkLabel', {
    title,
    status: getText(`verdict.statuses.${check.status}`),
    reason,
  });

  return (
    <View testID={`check-${check.code}`} accessible role="group" aria-label={label} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          variant={check.applies ? 'bodyStrong' : 'body'}
          tone={check.applies ? undefined : 'secondary'}
        >
          {title}
        </AppText>
        <AppText variant="hint" tone="secondary">
          {reason}
        </AppText>
      </View>
    </View>
  );
}

export function CheckList({ checks }) {
  const count = checks.filter((check) => check.status !== 'pass').length;
  const sortedChecks = Object.keys(APPEARANCE_BY_GROUP).flatMap((group) =>
    checks.filter((check) => getGroup(check) === group),
  );

  return (
    <ListCard
      title={
        count === 0 ? getText('verdict.checksPassed') : getText('verdict.checksNeedAttention', { count })
      }
    >
      {sortedChecks.map((check) => (
        <CheckRow key={check.code} check={check} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: 10 },
  texts: { flex: 1 },
});
