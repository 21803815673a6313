import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { SectionTitle } from './SectionTitle';

export function Card({ title, style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps}>
      {title && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** A card of rows with a hairline between each two. */
export function ListCard({ title, children, ...viewProps }) {
  return (
    <Card title={title} style={[styles.listCard, title && styles.titledListCard]} {...viewProps}>
      <SeparatedRows>{children}</SeparatedRows>
    </Card>
  );
}

export function SeparatedRows({ children }) {
  const { colors } = useTheme();
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: Layout.cardPadding,
    paddingTop: Layout.cardPadding,
    paddingBottom: Layout.cardPadding,
    borderRadius: Layout.cardRadius,
    boxShadow: Layout.cardShadow,
  },
  listCard: { gap: 2, paddingTop: 4, paddingBottom: 4 },
  titledListCard: { paddingTop: Layout.cardPadding },
  separator: { height: StyleSheet.hairlineWidth },
});
