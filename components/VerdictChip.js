import { VERDICT_ICONS } from '../constants/Icons';
import { getText } from '../locales';
import { Chip } from './Chip';

export function VerdictChip({ verdict }) {
  return <Chip label={getText(`common.verdicts.${verdict}`)} icon={VERDICT_ICONS[verdict]} tone={verdict} />;
}
