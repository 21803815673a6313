import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AiVerdictCard } from '../components/ai-image/AiVerdictCard';
import { AnalyzedImage } from '../components/ai-image/AnalyzedImage';
import { LoadFailure } from '../components/ai-image/LoadFailure';
import { SignalList } from '../components/ai-image/SignalList';
import { Banner } from '../components/Banner';
import { ModalScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { Layout } from '../constants/Layout';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';

function AiResult({ analysisId }) {
  const { imageChecker } = useServices();
  const {
    data: analysis,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['aiAnalyses', analysisId],
    queryFn: () => imageChecker.getAnalysis(analysisId),
  });

  if (isPending) return <LoadingState />;
  if (isError) return <LoadFailure onRetry={refetch} />;
  if (!analysis) return <StateMessage icon="image-outline" {...getText('aiImage.result.missing')} />;
  return (
    <>
      <AnalyzedImage
        uri={analysis.imageUri}
        label={getText('aiImage.result.imageLabel')}
        contentFit="contain"
        style={styles.image}
      />
      <AiVerdictCard analysis={analysis} />
      <Banner tone="accent" {...getText('aiImage.result.disclaimer')} />
      <SignalList signals={analysis.signals} />
    </>
  );
}

export default function AiResultScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ModalScreen title={getText('aiImage.result.title')}>
      <AiResult analysisId={id} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: Layout.cardRadius },
});
