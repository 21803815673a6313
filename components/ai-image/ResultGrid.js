import { router } from 'expo-router';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { AnalyzedImage } from './AnalyzedImage';
import { VERDICT_APPEARANCE } from './verdictAppearance';

const COLUMN_COUNT = 3;
const TILE_PADDING = 4;

// Memoized, because a sweep renders the grid again after every photo.
const ResultTile = memo(function ResultTile({ id, imageUri, score, verdict }) {
  const { icon, tone } = VERDICT_APPEARANCE[verdict];
  const verdictText = getText(`aiImage.verdicts.${verdict}`);
  return (
    <Touchable
      testID="ai-result-tile"
      aria-label={getText('aiImage.result.announcement', { verdict: verdictText, score })}
      style={styles.tile}
      onPress={() => router.navigate(`/ai-result/${id}`)}
    >
      <AnalyzedImage uri={imageUri} contentFit="cover" style={styles.thumbnail} />
      <View style={styles.caption}>
        <Icon name={icon} size={14} tone={tone} />
        <AppText variant="hintStrong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.captionText}>
          {verdictText}
        </AppText>
      </View>
    </Touchable>
  );
});

export function ResultGrid({ analyses, header, emptyState, onEndReached }) {
  return (
    <FlatList
      data={analyses}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ResultTile {...item} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: Layout.screenPadding - TILE_PADDING,
    paddingBottom: Layout.screenPadding,
  },
  header: { gap: Layout.cardGap, padding: TILE_PADDING },
  tile: { width: `${100 / COLUMN_COUNT}%`, justifyContent: 'flex-start', padding: TILE_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: Layout.controlRadius },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4 },
  captionText: { flexShrink: 1 },
});
