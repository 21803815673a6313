import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { AppText } from '../AppText';
import { Button } from '../Button';

const COLLAPSED_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 4;

function collapseText(text) {
  return text.slice(0, COLLAPSED_LENGTH).split('\n', COLLAPSED_LINE_COUNT).join('\n');
}

/** Scanned text, as text. `emphasis` is an optional `{ start, end }` range to set in bold. */
export function RawText({ text, emphasis }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedText = collapseText(text);
  const isLong = collapsedText.length < text.trimEnd().length;
  const shownText = isExpanded || !isLong ? text.trimEnd() : `${collapsedText.trimEnd()}…`;
  const { start, end } = emphasis ?? { start: 0, end: 0 };

  return (
    <View style={[styles.box, { backgroundColor: colors.field }]}>
      <AppText testID="raw-payload" variant="code" tone="neutral" style={styles.text}>
        {escapeInvisibleCharacters(shownText.slice(0, start))}
        <AppText variant="code" style={styles.emphasis}>
          {escapeInvisibleCharacters(shownText.slice(start, end))}
        </AppText>
        {escapeInvisibleCharacters(shownText.slice(end))}
      </AppText>
      {isLong && (
        <Button
          variant="plain"
          label={getText(isExpanded ? 'verdict.showLess' : 'verdict.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: Layout.controlRadius },
  text: { padding: 10, writingDirection: 'ltr' },
  emphasis: { fontWeight: '700' },
});
