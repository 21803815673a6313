import { fireEvent, render, screen } from '@testing-library/react-native';
import { judge } from '@wary/core/verdict';

import { CertificateCard } from '../../../components/certificate/CertificateCard';
import { Colors } from '../../../constants/Colors';
import { maskReport } from '../../../utils/maskReport';

const CERTIFICATE = {
  org: 'Beispiel GmbH',
  country: 'DE',
  issuer: 'Example Trust',
  validFrom: new Date(2027, 1, 3, 12).toISOString(),
  validTo: new Date(2027, 6, 14, 12).toISOString(),
  valid: true,
  reason: null,
};
const PHI_PAYLOAD = 'https://123-45-6789.example.com/';

async function renderCard(props) {
  const [link] = judge('https://shop.example.com/').links;
  render(<CertificateCard link={link} certificate={null} {...props} />);
  // Icons render again once their font has loaded.
  await screen.findByText('Certificate');
}

function renderInvalidCard(reason) {
  return renderCard({ certificate: { ...CERTIFICATE, valid: false, reason } });
}

function expectTexts(...texts) {
  texts.forEach((text) => expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen());
}

describe('a valid certificate', () => {
  test('shows the organization, flag, country, issuer and expiry', async () => {
    await renderCard({ certificate: CERTIFICATE, isVerdictSafe: true });

    expectTexts('Beispiel GmbH', '🇩🇪', 'Germany', 'Valid', 'Example Trust', '14 Jul 2027');
  });

  test('says that naming no organization is normal', async () => {
    await renderCard({ certificate: { ...CERTIFICATE, org: null, country: null }, isVerdictSafe: true });

    expectTexts('No organization named', /normal/, 'Valid');
  });

  test.each([
    [true, 'safe'],
    [false, 'neutral'],
  ])('with isVerdictSafe %p has a chip in the %s tone', async (isVerdictSafe, tone) => {
    await renderCard({ certificate: CERTIFICATE, isVerdictSafe });

    expect(screen.getByText('Valid')).toHaveStyle({ color: Colors.light.tones[tone].text });
  });

  test('has direction-changing characters escaped', async () => {
    await renderCard({ certificate: { ...CERTIFICATE, org: 'A\u202EB', issuer: 'C\u202ED' } });

    expectTexts('A‹U+202E›B', 'C‹U+202E›D');
  });

  test('stays shown while another host is being checked', async () => {
    await renderCard({ certificate: CERTIFICATE, isChecking: true });

    expectTexts('Beispiel GmbH');
  });
});

describe('an invalid certificate', () => {
  test.each([
    ['expired', ['Out of date', 'Expired', '14 Jul 2027']],
    ['not-yet-valid', ['Not started yet', 'Starts', '3 Feb 2027']],
    ['wrong-name', ['For another site', 'Stated issuer']],
    ['self-signed', ['Self-signed', 'The site itself']],
    ['untrusted', ['Issuer not trusted', 'An unknown authority']],
  ])('that is %s says so', async (reason, expectedTexts) => {
    await renderInvalidCard(reason);

    expectTexts('Not valid', ...expectedTexts);
  });

  test('does not show its claimed organization or country', async () => {
    await renderInvalidCard('expired');

    expect(screen.queryByText(/Beispiel|Germany/)).toBeNull();
  });

  test.each(['self-signed', 'untrusted'])('that is %s does not show its claimed issuer', async (reason) => {
    await renderInvalidCard(reason);

    expect(screen.queryByText('Example Trust')).toBeNull();
  });
});

test('the checking state offers no button', async () => {
  await renderCard({ isChecking: true });

  expectTexts('Checking the certificate…');
  expect(screen.queryByRole('button')).toBeNull();
});

test('an unread certificate offers Check again', async () => {
  const onRecheck = jest.fn();
  await renderCard({ onRecheck });

  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));

  expect(onRecheck).toHaveBeenCalledTimes(1);
});

test('showsHost names the host', async () => {
  await renderCard({ showsHost: true });

  expectTexts('shop.example.com');
});

describe('a host that is never sent', () => {
  test.each([
    ['https://example.com:8443/', 'Unusual port'],
    ['https://93.184.215.14/', 'Numeric address'],
    ['https://[2606:2800::1]/', 'Numeric address'],
    ['http://192.168.1.1:8080/', 'Numeric address'],
    ['https://printer.local/', 'Private address'],
    [PHI_PAYLOAD, 'Kept private'],
  ])('%s is not verified, with its reason and no button', async (payload, expectedText) => {
    await renderCard({ link: judge(payload).links[0], isChecking: true });

    expectTexts('Not verified', expectedText);
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('a masked host is explained as health information', async () => {
    const { result } = maskReport({ payload: PHI_PAYLOAD, result: judge(PHI_PAYLOAD) });

    await renderCard({ link: result.links[0] });

    expectTexts('Kept private');
  });

  test('a sixth host is explained as one too many', async () => {
    const payload = `Visit ${[...'abcdef'].map((label) => `https://${label}.example.com/`).join(' or ')}`;

    await renderCard({ link: judge(payload).links.find((link) => !link.certificateHost) });

    expectTexts('Too many sites');
  });
});
