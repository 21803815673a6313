import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { FractionBar } from './FractionBar';
import { VERDICT_APPEARANCE } from './verdictAppearance';

export function AiVerdictCard({ analysis: { score, verdict, signals } }) {
  const { colors } = useTheme();
  const { icon, tone } = VERDICT_APPEARANCE[verdict];
  const verdictText = getText(`aiImage.verdicts.${verdict}`);
  // The EXIF signal decides the verdict, so its finding explains it.
  const sentence = getText(`aiImage.summaries.${signals.find(({ name }) => name === 'exif').finding}`);
  const announcement = getText('aiImage.result.announcement', { verdict: verdictText, score });

  return (
    <Card
      accessible
      role="group"
      aria-label={`${announcement} ${sentence}`}
      style={{ backgroundColor: colors.tones[tone].tint }}
    >
      <View style={styles.badge}>
        <Icon name={icon} size={34} tone={tone} />
        <AppText testID="ai-verdict" variant="display" tone={tone} maxFontSizeMultiplier={1.3}>
          {verdictText}
        </AppText>
      </View>
      <AppText variant="label">{sentence}</AppText>
      <View style={styles.likelihood}>
        <AppText variant="hintStrong" tone={tone}>
          {getText('aiImage.result.likelihood')}
        </AppText>
        <AppText variant="hint" tone={tone}>
          <AppText variant="title" tone={tone}>
            {score}
          </AppText>
          {getText('aiImage.result.scale')}
        </AppText>
      </View>
      <FractionBar fraction={score / 100} tone={tone} aria-hidden />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  likelihood: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: -4,
  },
});
