import { ClearResultsButton } from '../components/ai-image/ClearResultsButton';
import { LoadFailure } from '../components/ai-image/LoadFailure';
import { ResultGrid } from '../components/ai-image/ResultGrid';
import { SweepActions } from '../components/ai-image/SweepActions';
import { SweepHeader } from '../components/ai-image/SweepHeader';
import { ModalScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { useAiResults } from '../hooks/useAiResults';
import { useLibrarySweep } from '../hooks/useLibrarySweep';
import { getText } from '../locales';

function EmptyState({ sweep, results }) {
  if (results.isPending) return <LoadingState />;
  if (results.isError) return <LoadFailure onRetry={results.retryLoad} />;
  if (results.totalCount > 0)
    return <StateMessage icon="images-outline" {...getText('aiImage.sweep.noMatches')} />;
  if (sweep.status !== 'idle') return null;
  if (sweep.access === 'denied')
    return <StateMessage icon="lock-closed-outline" {...getText('aiImage.sweep.denied')} />;
  return <StateMessage icon="images-outline" tone="accent" {...getText('aiImage.sweep.intro')} />;
}

export default function LibrarySweepScreen() {
  const sweep = useLibrarySweep();
  const results = useAiResults();

  function resetScreen() {
    sweep.resetStatus();
    results.selectVerdict(null);
  }

  return (
    <ModalScreen
      title={getText('aiImage.sweep.title')}
      isScrollable={false}
      headerAction={
        results.totalCount > 0 && (
          <ClearResultsButton disabled={sweep.status === 'running'} onCleared={resetScreen} />
        )
      }
      footer={<SweepActions sweep={sweep} />}
    >
      <ResultGrid
        analyses={results.analyses}
        header={<SweepHeader sweep={sweep} results={results} />}
        emptyState={<EmptyState sweep={sweep} results={results} />}
        onEndReached={results.loadMore}
      />
    </ModalScreen>
  );
}
