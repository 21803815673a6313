import { AiImageTools } from '../components/ai-image/AiImageTools';
import { DeviceAuditTool } from '../components/clinical/DeviceAuditTool';
import { TabScreen } from '../components/Screen';
import { getText } from '../locales';

export default function ToolsScreen() {
  return (
    <TabScreen title={getText('common.tabs.tools')}>
      <AiImageTools />
      <DeviceAuditTool />
    </TabScreen>
  );
}
