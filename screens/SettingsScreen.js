import { useState } from 'react';

import { AboutSettings } from '../components/about/AboutSettings';
import { Card, ListCard } from '../components/Card';
import { ChoiceChips } from '../components/ChoiceChips';
import { ClinicalSettings } from '../components/clinical/ClinicalSettings';
import { ConfirmDialog } from '../components/Dialog';
import { ProSettings } from '../components/pro/ProSettings';
import { Row } from '../components/Row';
import { TabScreen } from '../components/Screen';
import { showToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';
import { useSaveAction } from '../hooks/useSaveAction';
import { useSettings } from '../hooks/useSettings';
import { getText } from '../locales';

const THEME_OPTIONS = Object.entries(getText('settings.themes')).map(([value, label]) => ({ value, label }));

function AppearanceSettings() {
  const { auditTrail, settings } = useServices();
  const { theme } = useSettings();
  const saveTheme = useSaveAction(async (selectedTheme) => {
    await auditTrail.recordAction('setting.changed', `theme=${selectedTheme}`);
    await settings.saveSettings({ theme: selectedTheme });
  });

  const title = getText('settings.appearance');
  return (
    <Card title={title}>
      <ChoiceChips label={title} options={THEME_OPTIONS} selectedValue={theme} onSelect={saveTheme} />
    </Card>
  );
}

function DataSettings() {
  const { scanHistory } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = getText('settings.clearHistory');
  const clearHistory = useSaveAction(scanHistory.clearHistory, { onSuccess: () => showToast(texts.done) });

  function confirmClearing() {
    setIsConfirming(false);
    clearHistory();
  }

  return (
    <>
      <ListCard title={getText('settings.data')}>
        <Row
          icon="trash-outline"
          tone="dangerous"
          label={texts.label}
          hint={texts.hint}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title={texts.title}
          message={texts.message}
          confirmLabel={texts.action}
          isDestructive
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function SettingsScreen() {
  return (
    <TabScreen title={getText('common.tabs.settings')}>
      <ProSettings />
      <ClinicalSettings />
      <AppearanceSettings />
      <DataSettings />
      <AboutSettings />
    </TabScreen>
  );
}
