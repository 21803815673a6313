import { DANGEROUS_SCORE, SUSPICIOUS_SCORE } from '@wary/core/verdict';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { VERDICT_ICONS } from '../../constants/Icons';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { getSummaryText } from '../../utils/checkText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const MARKER_SIZE = 16;

const BAND_WIDTHS = {
  safe: SUSPICIOUS_SCORE,
  suspicious: DANGEROUS_SCORE - SUSPICIOUS_SCORE,
  dangerous: 100 - DANGEROUS_SCORE,
};

function RiskScale({ riskScore }) {
  const { colors } = useTheme();
  return (
    <View style={styles.scale} aria-hidden>
      {Object.entries(BAND_WIDTHS).map(([verdict, width]) => (
        <View
          key={verdict}
          style={[styles.band, { flex: width, backgroundColor: colors.tones[verdict].fill }]}
        />
      ))}
      <View style={styles.markerTrack}>
        <View
          style={[
            styles.marker,
            { left: `${riskScore}%`, backgroundColor: colors.card, borderColor: colors.text },
          ]}
        />
      </View>
    </View>
  );
}

export function VerdictSummary({ result }) {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const { verdict, riskScore } = result;
  const verdictText = getText(`common.verdicts.${verdict}`);
  const sentence = getSummaryText(result);
  const announcement = getText('verdict.announcement', { verdict: verdictText, riskScore, sentence });

  useEffect(() => {
    haptics.playVerdict(verdict);
  }, [haptics, verdict]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Card
      accessible
      role="alert"
      aria-label={announcement}
      style={{ backgroundColor: colors.tones[verdict].tint }}
    >
      <View style={styles.headline}>
        <View style={styles.badge}>
          <Icon name={VERDICT_ICONS[verdict]} size={38} tone={verdict} />
          <AppText testID="verdict-badge" variant="display" tone={verdict} maxFontSizeMultiplier={1.3}>
            {verdictText}
          </AppText>
        </View>
        <AppText testID="risk-score" variant="hint" tone={verdict}>
          {getText('verdict.risk')}{' '}
          <AppText variant="title" tone={verdict}>
            {riskScore}
          </AppText>
          {getText('verdict.riskScale')}
        </AppText>
      </View>
      <AppText variant="label">{sentence}</AppText>
      <RiskScale riskScore={riskScore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  scale: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  band: { height: 8, borderRadius: 4 },
  markerTrack: { position: 'absolute', top: 0, left: 0, right: MARKER_SIZE },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2, borderWidth: 3 },
});
