import { StyleSheet } from 'react-native';

import { usePro } from '../../contexts/ProContext';
import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';

const START_LABEL_KEYS = {
  idle: 'start',
  completed: 'again',
  cancelled: 'resume',
  limitReached: 'resume',
  failed: 'resume',
};

/** `sweep` is the result of useLibrarySweep. */
export function SweepActions({ sweep }) {
  const { systemSettings } = useServices();
  const { isPro } = usePro();

  if (sweep.status === 'running') {
    return <Button variant="secondary" label={getText('common.cancel')} onPress={sweep.cancelSweep} />;
  }
  if (sweep.access === 'denied') {
    return (
      <>
        <Button label={getText('aiImage.sweep.choosePhotos')} onPress={sweep.sweepPickedPhotos} />
        <Button
          variant="secondary"
          label={getText('aiImage.sweep.openSettings')}
          onPress={() => systemSettings.openAppSettings()}
        />
      </>
    );
  }
  return (
    <>
      {!isPro && (
        <AppText variant="hint" tone="secondary" style={styles.hint}>
          {getText('aiImage.sweep.freeHint')}
        </AppText>
      )}
      <Button
        label={getText(`aiImage.sweep.${START_LABEL_KEYS[sweep.status]}`)}
        onPress={sweep.sweepLibrary}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
