import { MAX_MEGABYTES, MAX_MEGAPIXELS } from '@wary/core/ai-image';
import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Layout } from '../../constants/Layout';
import { usePro } from '../../contexts/ProContext';
import { useImageCheck } from '../../hooks/useImageCheck';
import { useRemainingUsage } from '../../hooks/useRemainingUsage';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { ConfirmDialog } from '../Dialog';
import { Row } from '../Row';

function UnreadableDialog({ reason, onRetry, onClose }) {
  const limits = { megabytes: MAX_MEGABYTES, megapixels: MAX_MEGAPIXELS };
  return (
    <ConfirmDialog
      title={getText('aiImage.unreadable.title')}
      message={getText('aiImage.unreadable.message', {
        reason: getText(`aiImage.unreadable.reasons.${reason}`, limits),
      })}
      confirmLabel={getText('aiImage.unreadable.chooseAnother')}
      cancelLabel={getText('common.close')}
      onConfirm={onRetry}
      onCancel={onClose}
    />
  );
}

function Footnote() {
  const { isPro } = usePro();
  const remainingUsage = useRemainingUsage();
  return (
    <AppText variant="hint" tone="secondary" style={styles.footnote}>
      {getText('aiImage.tools.privacy')}
      {!isPro &&
        remainingUsage &&
        ` ${getText('aiImage.tools.allowance', { count: remainingUsage.aiAnalyses })}`}
    </AppText>
  );
}

export function AiImageTools() {
  const { startCheck, isChecking, unreadableReason, dismissError } = useImageCheck();
  return (
    <>
      <ListCard title={getText('aiImage.tools.title')}>
        <Row
          icon="sparkles-outline"
          {...getText('aiImage.tools.check')}
          disabled={isChecking}
          trailing={
            isChecking ? (
              <ActivityIndicator accessible accessibilityLabel={getText('aiImage.tools.checking')} />
            ) : undefined
          }
          onPress={startCheck}
        />
        <Row
          icon="images-outline"
          {...getText('aiImage.tools.sweep')}
          onPress={() => router.navigate('/library-sweep')}
        />
      </ListCard>
      <Footnote />
      {unreadableReason && (
        <UnreadableDialog reason={unreadableReason} onRetry={startCheck} onClose={dismissError} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: Layout.cardPadding, paddingBottom: 4 },
});
