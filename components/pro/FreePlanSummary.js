import { DAILY_LIMITS, RESOURCES } from '@wary/core/quota';
import { StyleSheet, View } from 'react-native';

import { usePro } from '../../contexts/ProContext';
import { useRemainingUsage } from '../../hooks/useRemainingUsage';
import { getText } from '../../locales';
import { Button } from '../Button';
import { Row, ValueRow } from '../Row';

/** What is left of each daily limit, and the way to Pro. */
export function FreePlanSummary() {
  const { requestPro } = usePro();
  const remainingUsage = useRemainingUsage();
  return (
    <View>
      <Row
        icon="shield-outline"
        label={getText('pro.settings.free')}
        hint={getText('pro.settings.freeHint')}
      />
      {remainingUsage &&
        RESOURCES.map((resource) => (
          <ValueRow
            key={resource}
            label={getText(`pro.settings.resources.${resource}`)}
            value={getText('pro.settings.remaining', {
              remaining: remainingUsage[resource],
              limit: DAILY_LIMITS[resource],
            })}
          />
        ))}
      <Button
        label={getText('pro.settings.upgrade')}
        style={styles.button}
        onPress={() => requestPro('upgrade')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 8, marginBottom: 14 },
});
