import { getText } from '../../locales';
import { Button } from '../Button';
import { StateMessage } from '../StateMessage';

export function LoadFailure({ onRetry }) {
  return (
    <StateMessage icon="alert-circle-outline" {...getText('aiImage.loadFailed')}>
      <Button label={getText('common.tryAgain')} onPress={() => onRetry()} />
    </StateMessage>
  );
}
