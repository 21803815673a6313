import { memo } from 'react';

import { VERDICT_ICONS } from '../constants/Icons';
import { getText } from '../locales';
import { Chip } from './Chip';

export const VerdictChip = memo(function VerdictChip({ verdict }) {
  return <Chip label={getText(`common.verdicts.${verdict}`)} icon={VERDICT_ICONS[verdict]} tone={verdict} />;
});
