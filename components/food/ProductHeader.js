import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { formatMoney } from '../../utils/money';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ValueRow } from '../Row';
import { BarcodeText } from './BarcodeText';

function ProductImage({ imageUrl }) {
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={[styles.imageFrame, { backgroundColor: colors.field }]}>
      {imageUrl && !hasFailed ? (
        <Image
          source={{ uri: imageUrl }}
          // A cached picture would outlive a deleted scan.
          cachePolicy="none"
          contentFit="contain"
          accessible
          accessibilityLabel={getText('food.picture')}
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <Icon name="barcode-outline" size={36} tone="secondary" />
      )}
    </View>
  );
}

export function ProductHeader({ product }) {
  const subtitle = [product.brand, product.quantity].filter(Boolean).join(' · ');
  return (
    <ListCard>
      <View style={styles.header}>
        <ProductImage key={product.imageUrl} imageUrl={product.imageUrl} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading" aria-level={2}>
            {product.name || getText('food.unnamed')}
          </AppText>
          {subtitle !== '' && <AppText tone="secondary">{subtitle}</AppText>}
          <BarcodeText barcode={product.barcode} />
        </View>
      </View>
      {product.priceEstimate !== null && (
        <ValueRow
          label={getText('food.price')}
          value={formatMoney(product.priceEstimate, product.currency)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, paddingVertical: 12 },
  imageFrame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Layout.controlRadius,
  },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
});
