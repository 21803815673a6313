import { router } from 'expo-router';

import { Button } from '../components/Button';
import { ModalScreen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { getText } from '../locales';

/** Shown by expo-router in place of a screen that threw while rendering. */
export default function CrashScreen({ retry }) {
  const { title, message, action } = getText('common.crash');

  function returnToScan() {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    // A tab stays mounted, so its error has to be cleared too.
    retry();
  }

  return (
    <ModalScreen title={getText('common.appName')} onClose={returnToScan}>
      <StateMessage icon="alert-circle-outline" title={title} message={message}>
        <Button label={getText('common.tryAgain')} onPress={retry} />
        <Button variant="secondary" label={action} onPress={returnToScan} />
      </StateMessage>
    </ModalScreen>
  );
}
