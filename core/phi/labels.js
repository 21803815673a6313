import { INSURERS } from './context.js';
import { readFullName } from './names.js';
import { readDate, readFieldText, readIdentifier, readSsn, readUnambiguousIdentifier } from './values.js';

const ID_WORDS = ['id', 'identifier', 'identification', 'number', 'num', 'no', 'nr', 'nbr', '#'];

const splitList = (list) => list.split(/,\s*/);
const appendIdWords = (list) => splitList(list).flatMap((stem) => ID_WORDS.map((word) => `${stem} ${word}`));

/**
 * The words that announce a value. A label matches in any case and with any joiner, so "date of birth"
 * also covers dateOfBirth and DATE_OF_BIRTH.
 *
 * `evidence` is what the rest of the text must show before a match counts:
 * - 'none': the label suffices.
 * - 'noOtherTrade': a health word, or else no word of another trade ("car insurance").
 * - 'unqualified': a health word, or else a label that stands by itself outside a link (not "gym member ID").
 * - 'healthWord': a health word.
 * - 'otherPhi': another finding. One also satisfies each level above.
 *
 * `syntax` is how the value attaches: 'assignment' needs ":" or "=", 'noun' needs one only inside a link,
 * and 'nearby' also accepts a few words in between.
 */
export const LABEL_RULES = [
  {
    kind: 'ssn',
    evidence: 'none',
    readValue: readSsn,
    labels: splitList(
      's s n, ssns, s s #, s s no, s s number, social security, social security number, social sec, soc sec',
    ),
  },
  { kind: 'ssn', evidence: 'none', syntax: 'noun', readValue: readSsn, labels: ['social'] },
  {
    kind: 'mrn',
    evidence: 'none',
    readValue: readIdentifier,
    labels: [
      ...splitList('m r n, mrns, patient mrn, uhid, empi'),
      ...appendIdWords('mrn, mr, medical record, med rec, health record, unit record, patient, pt, pat'),
      ...splitList('hospital number, hospital no, hosp no, chart number, chart no, chart #'),
    ],
  },
  {
    kind: 'mrn',
    evidence: 'none',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: splitList('medical record, med rec, patient'),
  },
  {
    kind: 'patient-id',
    evidence: 'none',
    readValue: readIdentifier,
    labels: appendIdWords('nhs, chi, nhi, ihi, encounter'),
  },
  { kind: 'patient-id', evidence: 'none', syntax: 'noun', readValue: readIdentifier, labels: ['nhs'] },
  {
    kind: 'patient-id',
    evidence: 'healthWord',
    readValue: readIdentifier,
    labels: [...splitList('csn, accession'), ...appendIdWords('admission, specimen')],
  },
  {
    kind: 'dob',
    evidence: 'none',
    syntax: 'nearby',
    readValue: readDate,
    labels: splitList(`d o b, patient dob, date of birth, birth date, birth dt, geburtsdatum,
      date de naissance, fecha de nacimiento, data de nascimento, data di nascita, geboortedatum`),
  },
  { kind: 'dob', evidence: 'healthWord', readValue: readDate, labels: ['born'] },
  { kind: 'dob', evidence: 'otherPhi', readValue: readDate, labels: splitList('birthday, bday, birth') },
  {
    kind: 'insurance',
    evidence: 'noOtherTrade',
    readValue: readIdentifier,
    labels: [
      ...splitList('mbi, hicn, medicare beneficiary, rx bin'),
      ...appendIdWords(`insurance, ins, insured, health plan, health card, ${INSURERS}`),
    ],
  },
  {
    kind: 'insurance',
    evidence: 'noOtherTrade',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: splitList(`insurance, insurance policy, insurance card, health plan, health card, ${INSURERS}`),
  },
  {
    kind: 'insurance',
    evidence: 'unqualified',
    readValue: readIdentifier,
    labels: appendIdWords('member, mbr, subscriber, policy, enrollee'),
  },
  {
    kind: 'insurance',
    evidence: 'healthWord',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: [
      ...splitList('member, subscriber, policy'),
      ...appendIdWords('group, grp, beneficiary, membership'),
    ],
  },
  {
    kind: 'patient-id',
    evidence: 'otherPhi',
    readValue: readIdentifier,
    labels: splitList(
      'id, identifier, account, acct, fin, visit, encounter, record, chart, group, grp, mr, pid',
    ),
  },
  {
    kind: 'name',
    evidence: 'none',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: splitList('patient name, patient s name, pt name, patient first name, patient last name'),
  },
  { kind: 'name', evidence: 'none', syntax: 'assignment', readValue: readFullName, labels: ['patient'] },
  {
    kind: 'name',
    evidence: 'otherPhi',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: splitList(`name, first name, last name, full name, surname, forename, first, last, given, family,
      fname, lname, fn, ln, n, patient, pt`),
  },
  {
    kind: 'contact',
    evidence: 'otherPhi',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: splitList('address, addr, phone, mobile, email'),
  },
];
