import { useQuery } from '@tanstack/react-query';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { DeviceFindingRow } from '../components/clinical/DeviceFindingRow';
import { ModalScreen } from '../components/Screen';
import { LoadingState } from '../components/StateMessage';
import { useServices } from '../contexts/ServicesContext';
import { useResumeEffect } from '../hooks/useResumeEffect';
import { getText } from '../locales';
import { runDeviceAudit } from '../services/clinical/deviceAudit';

function AuditSummary({ findings }) {
  const countStatus = (status) => findings.filter((finding) => finding.status === status).length;
  const problemCount = countStatus('fail') + countStatus('warn');
  if (problemCount > 0) {
    return (
      <Banner
        tone={countStatus('fail') > 0 ? 'dangerous' : 'suspicious'}
        icon="warning"
        title={getText('clinical.device.problemCount', { count: problemCount })}
        message={getText('clinical.device.problemAdvice')}
      />
    );
  }
  if (countStatus('unknown') > 0)
    return <Banner icon="help-circle" {...getText('clinical.device.incomplete')} />;
  return <Banner tone="safe" icon="shield-checkmark" {...getText('clinical.device.passed')} />;
}

export default function DeviceAuditScreen() {
  const services = useServices();
  const query = useQuery({ queryKey: ['deviceAudit'], queryFn: () => runDeviceAudit(services) });
  useResumeEffect(query.refetch);

  const footer = (
    <Button
      label={getText('clinical.device.recheck')}
      isBusy={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
  return (
    <ModalScreen title={getText('clinical.device.title')} footer={footer}>
      {query.data ? (
        <>
          <AuditSummary findings={query.data} />
          <ListCard>
            {query.data.map((finding) => (
              <DeviceFindingRow key={finding.code} finding={finding} />
            ))}
          </ListCard>
        </>
      ) : (
        <LoadingState />
      )}
    </ModalScreen>
  );
}
