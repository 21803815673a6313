import { RETENTION_DAY_OPTIONS, isShorterRetention } from '@wary/core/clinical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../locales';
import { getRetentionLabel } from '../../utils/auditText';
import { ChoiceChips } from '../ChoiceChips';
import { ConfirmDialog } from '../Dialog';
import { Row } from '../Row';

export function RetentionSetting() {
  const { clinicalMode } = useServices();
  const { retentionDays } = useSettings();
  const [pendingChange, setPendingChange] = useState(null);
  const saveRetention = useSaveAction(clinicalMode.setRetention);
  const requestConfirmation = useSaveAction(async (days) =>
    setPendingChange({ days, scanCount: await clinicalMode.countExpiredScans(days) }),
  );

  function selectRetention(days) {
    if (isShorterRetention(days, retentionDays)) requestConfirmation(days);
    else saveRetention(days);
  }

  function confirmChange() {
    setPendingChange(null);
    saveRetention(pendingChange.days);
  }

  const label = getText('clinical.retention.label');
  return (
    <View style={styles.setting}>
      <Row icon="hourglass-outline" label={label} hint={getText('clinical.retention.hint')} />
      <ChoiceChips
        label={label}
        options={RETENTION_DAY_OPTIONS.map((value) => ({ value, label: getRetentionLabel(value) }))}
        selectedValue={retentionDays}
        onSelect={selectRetention}
      />
      {pendingChange && (
        <ConfirmDialog
          title={getText('clinical.retention.confirmTitle', { count: pendingChange.days })}
          message={getText('clinical.retention.confirmMessage', { count: pendingChange.scanCount })}
          confirmLabel={getText('clinical.retention.confirmAction', { count: pendingChange.scanCount })}
          isDestructive={pendingChange.scanCount > 0}
          onConfirm={confirmChange}
          onCancel={() => setPendingChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: 6 },
});
