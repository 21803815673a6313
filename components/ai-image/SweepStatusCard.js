import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FractionBar } from './FractionBar';

const SKIPPED_OUTCOMES = ['cloudOnly', 'unreadable'];
const STATUSES_WITH_ADVICE = ['limitReached', 'failed'];

function getProgressText({ totalCount, processedCount, outcomeCounts }) {
  const skippedLines = SKIPPED_OUTCOMES.filter((outcome) => outcomeCounts[outcome] > 0).map((outcome) =>
    getText(`aiImage.sweep.skipped.${outcome}`, { count: outcomeCounts[outcome] }),
  );
  return [getText('aiImage.sweep.progress', { processedCount, count: totalCount }), ...skippedLines].join(
    '\n',
  );
}

export function SweepStatusCard({ status, progress }) {
  const fraction = progress?.totalCount ? progress.processedCount / progress.totalCount : 0;
  return (
    <Card>
      <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
        {getText(`aiImage.sweep.statuses.${status}`)}
      </AppText>
      {STATUSES_WITH_ADVICE.includes(status) && (
        <AppText>{getText(`aiImage.sweep.advice.${status}`)}</AppText>
      )}
      <FractionBar
        fraction={fraction}
        tone="accent"
        accessible
        role="progressbar"
        aria-label={getText('aiImage.sweep.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      />
      {progress && (
        <AppText variant="hint" tone="secondary">
          {getProgressText(progress)}
        </AppText>
      )}
    </Card>
  );
}
