import { router } from 'expo-router';

import { getText } from '../../locales';
import { ListCard } from '../Card';
import { Row } from '../Row';

export function DeviceAuditTool() {
  return (
    <ListCard title={getText('clinical.device.section')}>
      <Row
        icon="phone-portrait-outline"
        label={getText('clinical.device.title')}
        hint={getText('clinical.device.hint')}
        onPress={() => router.navigate('/device-audit')}
      />
    </ListCard>
  );
}
