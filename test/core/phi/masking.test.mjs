import { createPhiMasker, findPhi, maskPhi } from '@wary/core/phi';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

const FRAGMENTS = [
  'SSN',
  'MRN',
  'DOB',
  'name',
  'Ana Souza',
  'eyJhb',
  'aHR0cHM6L',
  '412-63-9057',
  '4829173',
  '03/14/1962',
  'BEGIN:VCARD\n',
];
const SYNTAX = [
  ' ',
  ':',
  '=',
  '|',
  '(',
  ')',
  '\n',
  '%',
  '%20',
  '%25',
  '%C3%A9',
  '%E2%80',
  '\\u',
  '&#45;',
  '\u200b',
];
const mixedText = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...SYNTAX), fc.string({ unit: 'binary' })))
  .map((parts) => parts.join(''));

describe('findPhi', () => {
  test.each([
    ['SSN 123-45-6789', 'ssn', '123-45-6789'],
    ['MRN: 4829173', 'mrn', '4829173'],
    ['https://lab.example/?q=%C3%A9&dob=04%2F22%2F1969&x=1', 'dob', '04%2F22%2F1969'],
    ['Insurance ID QRT550912764', 'insurance', 'QRT550912764'],
    ['Patient name: Ana Souza', 'name', 'Ana Souza'],
  ])('locates the value in %j', (text, kind, value) => {
    const start = text.indexOf(value);

    expect(findPhi(text)).toEqual([{ kind, start, end: start + value.length }]);
  });

  test.each(['123-45-6789.example.com', 'mrn-4829173.example.com', 'ssn412639057.example.com'])(
    'finds PHI in the host %s',
    (host) => {
      expect(findPhi(host)).not.toEqual([]);
    },
  );

  test.each(['0123-45-6789', '123-45-67890', '9-123-45-6789', '123-45-6789-1'])(
    'the SSN pattern inside the longer number %s is not PHI',
    (text) => {
      expect(findPhi(text)).toEqual([]);
    },
  );

  test('object property names are not labels', () => {
    expect(findPhi('constructor 4829173 __proto__ 4829173')).toEqual([]);
  });

  test('findings are non-empty, sorted, disjoint and inside the text', () => {
    const property = fc.property(mixedText, (text) => {
      const findings = findPhi(text);
      const indexes = [0, ...findings.flatMap(({ start, end }) => [start, end]), text.length];

      expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
      expect(findings.filter(({ start, end }) => !(start < end))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('maskPhi', () => {
  test.each([
    ['SSN 123-45-6789, room 45', 'SSN ••••••, room 45'],
    ['SSN 123-\u200b45-67\u200d89', 'SSN ••••••'],
    ['https://ehr.com/?mrn=4829173&email=ana@ehr.com', 'https://ehr.com/?mrn=••••••&email=••••••'],
    [`https://ehr.example/?t=${btoa('{"mrn":"48291730"}')}`, 'https://ehr.example/?t=••••••'],
    ['DOB 2 Nov 03', 'DOB ••••••'],
    ['SSN ***-**-6789', 'SSN ***-**-••••••'],
    ['Name: Ana Souza DOB 1/2/60', 'Name: •••••• DOB ••••••'],
    ['MRN 4829173|Allergy: Penicillin, Latex', 'MRN ••••••|Allergy: Penicillin, Latex'],
    ['MRN 4829173 500 mg LOT 5510982 EXP 03/14/2027', 'MRN •••••• 500 mg LOT 5510982 EXP 03/14/2027'],
    ['MRN 48-29-173 https://ehr.example/c4829173x', 'MRN •••••• https://ehr.example/••••••'],
  ])('masks %j as %j', (text, expected) => {
    expect(maskPhi(text)).toBe(expected);
  });

  test('changes a text exactly when it has findings', () => {
    const property = fc.property(mixedText, (text) => {
      expect(maskPhi(text) !== text).toBe(findPhi(text).length > 0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['plain', (text) => text],
    ['percent-encoded', encodeURIComponent],
    ['percent-encoded twice', (text) => encodeURIComponent(encodeURIComponent(text))],
    ['form-encoded', (text) => new URLSearchParams({ text }).toString()],
    ['JSON', JSON.stringify],
  ])('hides an SSN in any %s text', (_name, encodeText) => {
    const property = fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      expect(maskPhi(encodeText(`${prefix} 412-63-9057 ${suffix}`))).not.toMatch(/412|9057/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createPhiMasker', () => {
  test.each([
    ['without its label', 'MRN 4829173', 'Chart 4829173', 'Chart ••••••'],
    ['decoded', 'https://lab.example/?dob=04%2F22%2F1969', '04/22/1969', '••••••'],
    ['encoded', 'DOB 04/22/1969', 'x=04%2F22%2F1969', 'x=••••••'],
    ['in lower case', 'MRN E4471902', 'e4471902.example.com', '••••••.example.com'],
    ['without punctuation', 'tel:123-45-6789', '123456789', '••••••'],
    ['truncated', 'SSN 123-45-6789', 'SSN 123-4…', 'SSN ••••••…'],
    ['reordered', 'Patient: SOUZA, ANA', 'Ana Souza', '•••••• ••••••'],
  ])('hides a value that is %s', (_name, payload, derivedText, expected) => {
    expect(createPhiMasker(payload)(derivedText)).toBe(expected);
  });

  test('leaves the rest of the payload readable', () => {
    const maskText = createPhiMasker('https://portal24.example/chart?mrn=7719023');

    expect(maskText('portal24.example')).toBe('portal24.example');
  });
});
