import { judge } from '@wary/core/verdict';

import { getPayloadIcon } from '../../constants/Icons';
import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../locales';
import { getScanTitle } from '../../utils/scanTitle';
import { AppText } from '../AppText';
import { SeparatedRows } from '../Card';
import { Row } from '../Row';
import { ScanPanel } from './ScanPanel';

function describeCode({ symbology, payload }, masksPhi) {
  if (symbology !== 'qr')
    return { icon: getPayloadIcon('product'), label: getText('history.product'), hint: payload };

  const { kind, payloadType, title } = judge(payload);
  // Two links in one picture often share a domain, so a link is shown whole.
  const scan = { payload, payloadKind: kind, title: payloadType === 'url' ? payload : title };
  return {
    icon: getPayloadIcon(kind, payloadType),
    label: getText(`payloads.kinds.${kind}`),
    hint: getScanTitle(scan, { masksPhi }),
  };
}

export function CodeChoicePanel({ codes, onSelect, onClose }) {
  const { clinicalMode } = useSettings();
  return (
    <ScanPanel title={getText('scan.photo.severalCodes', { codeCount: codes.length })} onClose={onClose}>
      <AppText tone="secondary">{getText('scan.photo.chooseCode')}</AppText>
      <SeparatedRows>
        {codes.map((code) => (
          <Row key={code.payload} {...describeCode(code, clinicalMode)} onPress={() => onSelect(code)} />
        ))}
      </SeparatedRows>
    </ScanPanel>
  );
}
