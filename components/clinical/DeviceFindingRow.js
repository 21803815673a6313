import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

const APPEARANCE_BY_STATUS = {
  pass: { tone: 'safe', icon: 'checkmark-circle' },
  warn: { tone: 'suspicious', icon: 'alert-circle' },
  fail: { tone: 'dangerous', icon: 'close-circle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

export function DeviceFindingRow({ finding }) {
  const { code, status, reason, params } = finding;
  const textKey = `clinical.device.checks.${code}`;
  const value = getText(
    status === 'unknown' ? 'clinical.device.unknown' : `${textKey}.${reason}.value`,
    params,
  );

  return (
    <View testID={`device-${code}`} style={styles.row} accessible>
      <View style={styles.heading}>
        <AppText variant="label">{getText(`${textKey}.title`)}</AppText>
        <Chip label={value} {...APPEARANCE_BY_STATUS[status]} />
      </View>
      <AppText variant="hint" tone="secondary">
        {getText(`${textKey}.${reason}.advice`, params)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
