import { getText } from '../../locales';
import { Banner } from '../Banner';

export function PhiBanner({ isMasked }) {
  return (
    <Banner
      tone="dangerous"
      icon="medkit"
      title={getText('clinical.phi.title')}
      message={getText(isMasked ? 'clinical.phi.masked' : 'clinical.phi.unmasked')}
    />
  );
}
