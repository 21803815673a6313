import { useLocalSearchParams } from 'expo-router';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CertificateCard } from '../components/certificate/CertificateCard';
import { PhiBanner } from '../components/clinical/PhiBanner';
import { DeleteScanButton } from '../components/DeleteScanButton';
import { ModalScreen } from '../components/Screen';
import { LoadingState, StateMessage } from '../components/StateMessage';
import { CheckList } from '../components/verdict/CheckList';
import { InnerLinksCard } from '../components/verdict/InnerLinksCard';
import { PayloadCard } from '../components/verdict/PayloadCard';
import { VerdictActions } from '../components/verdict/VerdictActions';
import { VerdictSummary } from '../components/verdict/VerdictSummary';
import { ViewProductRow } from '../components/verdict/ViewProductRow';
import { useServices } from '../contexts/ServicesContext';
import { useHasPainted } from '../hooks/useHasPainted';
import { useVerdictReport } from '../hooks/useVerdictReport';
import { getText } from '../locales';

const MAX_CERTIFICATE_CARDS = 5;

function CertificateCards({ report, links }) {
  const { verdictReports } = useServices();
  const distinctLinks = links.filter(
    (link, index) => links.findIndex(({ host }) => host === link.host) === index,
  );

  return distinctLinks
    .slice(0, MAX_CERTIFICATE_CARDS)
    .map((link) => (
      <CertificateCard
        key={link.host}
        link={link}
        certificate={report.certificates.get(link.certificateHost) ?? null}
        isChecking={report.isChecking}
        isVerdictSafe={report.result.verdict === 'safe'}
        showsHost={distinctLinks.length > 1}
        onRecheck={() => verdictReports.recheckCertificates(report.scan.id)}
      />
    ));
}

function VerdictReport({ report }) {
  // The first frame holds only the verdict and its sentence.
  const hasPainted = useHasPainted();
  const { scan, result } = report;
  // The links of a payment code are for the banking app: they have no certificate and are not opened.
  const links = result.payment ? [] : result.links;
  const mainLink = result.payloadType === 'url' ? links[0] : undefined;
  const innerLinks = links.filter((link) => link !== mainLink);
  const isSafe = result.verdict === 'safe';
  const certificateCards = <CertificateCards report={report} links={links} />;

  return (
    <ModalScreen
      title={getText('verdict.title')}
      headerAction={hasPainted && <DeleteScanButton scanId={scan.id} />}
      footer={hasPainted && <VerdictActions report={report} hasBrowsableLink={links.length > 0} />}
    >
      {scan.phiFound && <PhiBanner isMasked={Boolean(report.isMasked)} />}
      <VerdictSummary result={result} />
      {!report.isSaved && <Banner tone="suspicious" icon="save-outline" {...getText('verdict.notSaved')} />}
      {hasPainted && (
        <>
          <PayloadCard report={report} mainLink={mainLink} />
          {innerLinks.length > 0 && <InnerLinksCard links={innerLinks} />}
          {result.productBarcode && <ViewProductRow barcode={result.productBarcode} />}
          {isSafe && certificateCards}
          <CheckList checks={result.checks} />
          {!isSafe && certificateCards}
        </>
      )}
    </ModalScreen>
  );
}

export default function VerdictScreen() {
  const { id: scanId } = useLocalSearchParams();
  const { report, isMissing, isError, retryLoad } = useVerdictReport(scanId);
  if (report) return <VerdictReport report={report} />;

  return (
    <ModalScreen title={getText('verdict.title')}>
      {isMissing && <StateMessage icon="trash-outline" {...getText('verdict.missing')} />}
      {isError && (
        <StateMessage icon="alert-circle-outline" {...getText('verdict.loadFailed')}>
          <Button label={getText('common.tryAgain')} onPress={() => retryLoad()} />
        </StateMessage>
      )}
      {!isMissing && !isError && <LoadingState />}
    </ModalScreen>
  );
}
