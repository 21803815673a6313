import { router } from 'expo-router';

import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../locales';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { BiometricLockSwitch, ClinicalModeSwitch } from './ClinicalSwitches';
import { RetentionSetting } from './RetentionSetting';

export function ClinicalSettings() {
  const { clinicalMode } = useSettings();
  return (
    <ListCard title={getText('clinical.settings.title')}>
      <ClinicalModeSwitch />
      {clinicalMode && <BiometricLockSwitch />}
      {clinicalMode && <RetentionSetting />}
      <Row
        icon="receipt-outline"
        label={getText('clinical.trail.title')}
        hint={getText('clinical.settings.trailHint')}
        onPress={() => router.navigate('/audit-trail')}
      />
    </ListCard>
  );
}
