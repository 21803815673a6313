import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { splitHostRuns } from '../../utils/hostRuns';
import { AppText } from '../AppText';

function HostText({ runs, variant, tone, testID }) {
  const { colors } = useTheme();
  const markedStyle = [styles.marked, { backgroundColor: colors.tones.dangerous.tint }];
  return (
    <AppText testID={testID} variant={variant} tone={tone} style={styles.host}>
      {runs.map(({ text, isMarked }, index) =>
        isMarked ? (
          <AppText
            key={index}
            testID="deceiving-characters"
            variant={variant}
            tone="dangerous"
            style={markedStyle}
          >
            {escapeInvisibleCharacters(text)}
          </AppText>
        ) : (
          escapeInvisibleCharacters(text)
        ),
      )}
    </AppText>
  );
}

/** The registrable domain, large, with any deceiving characters marked and the imitated site named. */
export function LinkHeading({ link }) {
  const { disguise } = link;
  const { subdomainRuns, domainRuns } = splitHostRuns(link);

  return (
    <View style={styles.heading}>
      {subdomainRuns.some((run) => run.isMarked) && (
        <HostText runs={subdomainRuns} variant="code" tone="secondary" />
      )}
      <HostText testID="link-domain" runs={domainRuns} variant="codeTitle" />
      {disguise?.brand && disguise.brandDomain && (
        <AppText variant="hint" tone="secondary">
          {getText('verdict.brandSite', { brand: disguise.brand })}
          <AppText variant="code" tone="secondary">
            {disguise.brandDomain}
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, gap: 2 },
  host: { writingDirection: 'ltr' },
  marked: { textDecorationLine: 'underline' },
});
