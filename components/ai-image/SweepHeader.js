import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FilterChips } from '../ChoiceChips';
import { SweepStatusCard } from './SweepStatusCard';
import { VERDICT_APPEARANCE } from './verdictAppearance';

function LimitedAccessBanner() {
  const { photoLibrary } = useServices();
  return (
    <Banner tone="accent" {...getText('aiImage.sweep.limited')}>
      <Button
        variant="plain"
        label={getText('aiImage.sweep.allowMore')}
        style={styles.bannerButton}
        onPress={() => photoLibrary.editLimitedSelection()}
      />
    </Banner>
  );
}

function VerdictFilter({ results: { verdictCounts, totalCount, selectedVerdict, selectVerdict } }) {
  const createOption = (value, labelKey, count = 0) => ({
    value,
    label: getText('aiImage.sweep.filter', { label: getText(labelKey), count }),
  });
  const options = [
    createOption(null, 'aiImage.sweep.all', totalCount),
    ...Object.keys(VERDICT_APPEARANCE).map((verdict) =>
      createOption(verdict, `aiImage.verdicts.${verdict}`, verdictCounts[verdict]),
    ),
  ];
  return (
    <FilterChips
      label={getText('aiImage.sweep.filterLabel')}
      options={options}
      selectedValue={selectedVerdict}
      onSelect={selectVerdict}
    />
  );
}

/** `sweep` is the result of useLibrarySweep, and `results` that of useAiResults. */
export function SweepHeader({ sweep, results }) {
  const hasResults = results.totalCount > 0;
  return (
    <>
      {sweep.access === 'limited' && <LimitedAccessBanner />}
      {sweep.access === 'denied' && hasResults && sweep.status === 'idle' && (
        <Banner {...getText('aiImage.sweep.denied')} />
      )}
      {sweep.status !== 'idle' && <SweepStatusCard status={sweep.status} progress={sweep.progress} />}
      {hasResults && <VerdictFilter results={results} />}
    </>
  );
}

const styles = StyleSheet.create({
  bannerButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -10 },
});
