import { screen } from 'expo-router/testing-library';

import { maskReport } from '../../../utils/maskReport';
import { getScanTitle } from '../../../utils/scanTitle';
import { renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';
import { restartServices } from './clinicalServices';

// Parts of the SSN 412-63-9057, the MRN 4829173, a birth year and a surname.
const PHI_PATTERN = /412|9057|4829|9173|1962|quillfeather/i;

const PAYLOADS = [
  ['a subdomain', 'https://412-63-9057.example.com/'],
  ['a registrable domain', 'https://mrn-4829173.top/'],
  ['a host that repeats a parameter', 'https://4829173.example.com/?mrn=4829173'],
  ['a look-alike host', 'https://paypa1-ssn-412-63-9057.com/'],
  ['an internationalised host', 'https://pаypal.ssn-412-63-9057-é.com/'],
  ['the text before @', 'https://412-63-9057.paypal.com@example.com/'],
  ['a percent-encoded query', 'https://example.com/?name=Odessa%20Quillfeather&dob=03%2F14%2F1962'],
  ['a redirect target', 'https://www.google.com/url?q=https%3A%2F%2Fexample.org%2F%3Fmrn%3D4829173'],
  ['a Base64 redirect target', `https://example.com/go?url=${btoa('https://example.org/?mrn=4829173')}`],
  ['a file name', 'https://example.com/mrn_4829173.exe'],
  ['a script', '<img src=x onerror=alert("412-63-9057")>'],
  ['an app link', 'mrn4829173://open?dob=1962-03-14'],
  ['a Wi-Fi name', 'WIFI:T:WPA;S:MRN\\: 4829173;P:correct horse;;'],
  ['a text message', 'SMSTO:+15035550142:Odessa Quillfeather DOB 03/14/1962'],
  ['a phone number', 'tel:412-63-9057'],
  ['an email', 'mailto:desk@example.com?subject=MRN%204829173&body=Patient%3A%20Odessa%20Quillfeather'],
  [
    'a contact',
    'BEGIN:VCARD\nVERSION:3.0\nN:Quillfeather;Odessa\nBDAY:19620314\nNOTE:MRN 48\n 29173\nEND:VCARD',
  ],
  [
    'a contact with parameters',
    'BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8:Odessa;Quillfeather\nNOTE;ENCODING=QUOTED-PRINTABLE:412=2D63=\n=2D9057\nEND:VCARD',
  ],
  ['a MECARD', 'MECARD:N:Quillfeather,Odessa;NOTE:SSN 412639057;;'],
  [
    'an event',
    'BEGIN:VEVENT\nSUMMARY:Odessa Quillfeather\\, MRN 4829173\nDTSTART:20270112T090000\nEND:VEVENT',
  ],
  ['a place', 'geo:45.5,-122.6?q=MRN+4829173'],
  ['a UPI payment', 'upi://pay?pa=4829173@bank&pn=MRN%204829173&am=500&tn=DOB%2003-14-1962'],
  ['a SEPA payment', 'BCD\n002\n1\nSCT\n\nLarkspur Clinic\nDE89370400440532013000\nEUR40\n\n\nMRN 4829173'],
  [
    'a labelled EMV payee',
    '00020126330014br.gov.bcb.pix0111a@b.example5204000053039865802BR5911MRN 48291736006RECIFE63040000',
  ],
  [
    'an unlabelled EMV payee',
    '00020126330014br.gov.bcb.pix0111a@b.example5204000053039865802BR5911412-63-90576006RECIFE63040000',
  ],
  ['a two-step account', 'otpauth://totp/Portal:MRN%204829173?secret=JBSWY3DPEHPK3PXP&issuer=Portal'],
  [
    'an HL7 message',
    'PID|1||4829173||Quillfeather^Odessa||19620314|F|https://example.com/quillfeather/4829173',
  ],
  ['a health card', 'shc:/56762909524320604829173'],
];

describe.each(PAYLOADS)('PHI in %s, scanned before clinical mode was on,', (_name, payload) => {
  let services;
  let scan;

  beforeEach(async () => {
    const firstRunServices = createTestServices();
    scan = await firstRunServices.scanner.submitCode({ payload });
    await firstRunServices.clinicalMode.turnOn();
    services = await restartServices(firstRunServices);
  });

  test('is not on Verdict or in its accessibility labels', async () => {
    await renderApp({ services, initialUrl: `/verdict/${scan.id}` });
    await screen.findByText('Contains health information', {}, { timeout: 10_000 });

    expect(screen.queryAllByText(PHI_PATTERN).map(({ props }) => String(props.children))).toEqual([]);
    expect(screen.queryAllByLabelText(PHI_PATTERN)).toHaveLength(0);
  });

  test('is not in the text to copy or share', async () => {
    await services.verdictReports.openReport(scan.id);

    expect(maskReport(services.verdictReports.getReport(scan.id)).result.storablePayload).not.toMatch(
      PHI_PATTERN,
    );
  });

  test('is not in its History title', () => {
    expect(getScanTitle(scan, { masksPhi: scan.phiFound })).not.toMatch(PHI_PATTERN);
  });

  test('is not found by a History search', async () => {
    const pages = await Promise.all(
      PHI_PATTERN.source
        .split('|')
        .map((searchText) => services.scanHistory.listScans({ searchText, masksPhi: true })),
    );

    expect(pages.flatMap((page) => page.scans)).toEqual([]);
  });

  test('is not sent to the server', () => {
    expect(services.certApi.fetchCertificate.mock.calls.join()).not.toMatch(PHI_PATTERN);
  });
});
