import { INSURERS } from './context.js';
import { readFullName } from './names.js';
import {
  readDate,
  readFieldText,
  readIdentifier,
  readLastFourDigits,
  readSsn,
  readUnambiguousIdentifier,
} from './values.js';

export const ID_WORDS = ['id', 'identifier', 'identification', 'number', 'num', 'no', 'nr', 'nbr', '#'];

/**
 * The words that announce a value, as comma-separated lists. Each of `idLabels` needs one of ID_WORDS after it.
 * A label matches in any case and with any joiner or none in place of a space: "d o b" covers DOB and D.O.B.,
 * and "date of birth" covers dateOfBirth. Of the rules for one label, the first that reads a value applies.
 *
 * `evidence` is what the rest of the text must show before a match counts:
 * - 'none': the label suffices.
 * - 'noOtherTrade': a health word, or else no word of another trade ("car insurance").
 * - 'unqualified': a health word, or else a label that stands by itself outside a link (not "gym member ID").
 * - 'payerWord': an insurance word, and a label that stands by itself outside a link.
 * - 'healthWord': a health word.
 * - 'otherPhi': another finding, which also satisfies each level above.
 *
 * `syntax` is how the value attaches: 'assignment' needs ":" or "=", 'noun' needs one only inside a link,
 * and 'nearby' also accepts a few words in between.
 */
export const LABEL_RULES = [
  {
    kind: 'ssn',
    evidence: 'none',
    readValue: readSsn,
    labels: 's s n, ssns, s s #, s s no, s s number, social security, social sec, soc sec',
    idLabels: 'social security',
  },
  { kind: 'ssn', evidence: 'none', syntax: 'noun', readValue: readSsn, labels: 'social' },
  { kind: 'ssn', evidence: 'none', syntax: 'assignment', readValue: readLastFourDigits, labels: 'ssn' },
  {
    kind: 'mrn',
    evidence: 'none',
    readValue: readIdentifier,
    labels: 'm r n, mrns, patient mrn, hrn, uhid, empi, pat id, chart number, chart no, chart #',
    idLabels: `mrn, m r, emr, ehr, mpi, medical record, medical records, medical rec, med record, med rec,
      health record, unit record, patient record, patient account,
      patient acct, patient, inpatient, outpatient, pt`,
  },
  {
    kind: 'mrn',
    evidence: 'none',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: 'medical record, med rec, health record, patient record, patient chart, patient',
    idLabels: 'hospital, hosp, medical',
  },
  {
    kind: 'mrn',
    evidence: 'unqualified',
    syntax: 'assignment',
    readValue: readIdentifier,
    labels: 'mr, chart',
  },
  { kind: 'mrn', evidence: 'healthWord', syntax: 'noun', readValue: readUnambiguousIdentifier, labels: 'pt' },
  { kind: 'mrn', evidence: 'unqualified', readValue: readIdentifier, idLabels: 'chart' },
  {
    kind: 'patient-id',
    evidence: 'none',
    readValue: readIdentifier,
    idLabels: 'nhs, chi, nhi, ihi, encounter',
  },
  { kind: 'patient-id', evidence: 'none', syntax: 'noun', readValue: readIdentifier, labels: 'nhs' },
  {
    kind: 'patient-id',
    evidence: 'healthWord',
    readValue: readIdentifier,
    labels: 'csn, accession',
    idLabels: 'admission, visit, episode, record, specimen, rx, prescription',
  },
  {
    kind: 'dob',
    evidence: 'none',
    syntax: 'nearby',
    readValue: readDate,
    labels: `d o b, patient dob, pt dob, patient birthday, patient s birthday, date of birth, birth date, birth dt, geburtsdatum, date de naissance,
      fecha de nacimiento, data de nascimento, data di nascita, geboortedatum`,
  },
  { kind: 'dob', evidence: 'noOtherTrade', syntax: 'assignment', readValue: readDate, labels: 'born' },
  { kind: 'dob', evidence: 'unqualified', readValue: readDate, labels: 'born' },
  { kind: 'dob', evidence: 'otherPhi', readValue: readDate, labels: 'birthday, bday, birth' },
  {
    kind: 'insurance',
    evidence: 'noOtherTrade',
    readValue: readIdentifier,
    labels: 'mbi, hicn, medicare beneficiary, rx bin',
    idLabels: `insurance, ins, insured, insured s, health plan, health card, ${INSURERS}`,
  },
  {
    kind: 'insurance',
    evidence: 'noOtherTrade',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: `insurance, insurance policy, insurance card, health plan, health card, ${INSURERS}`,
  },
  {
    kind: 'insurance',
    evidence: 'unqualified',
    readValue: readIdentifier,
    idLabels: 'member, mbr, subscriber, policy, policy holder, enrollee',
  },
  {
    kind: 'insurance',
    evidence: 'healthWord',
    syntax: 'noun',
    readValue: readUnambiguousIdentifier,
    labels: 'member, subscriber, policy',
    idLabels: 'group, grp, plan, beneficiary, membership, card holder, certificate, contract, coverage',
  },
  { kind: 'insurance', evidence: 'payerWord', readValue: readIdentifier, labels: 'id, group, grp' },
  {
    kind: 'patient-id',
    evidence: 'otherPhi',
    readValue: readIdentifier,
    labels: 'identifier, account, acct, fin, record, chart, mr, pid',
  },
  {
    kind: 'name',
    evidence: 'none',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: 'patient name, patient s name, pt name, patient first name, patient last name',
  },
  { kind: 'name', evidence: 'none', syntax: 'assignment', readValue: readFullName, labels: 'patient, pt' },
  { kind: 'name', evidence: 'otherPhi', syntax: 'assignment', readValue: readFullName, labels: 'n' },
  {
    kind: 'name',
    evidence: 'otherPhi',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: `name, first name, last name, full name, surname, forename, first, last, given, family,
      fname, lname, fn, ln, n, patient, pt`,
  },
  { kind: 'name', evidence: 'otherPhi', readValue: readFullName, labels: 'name' },
  {
    kind: 'contact',
    evidence: 'otherPhi',
    syntax: 'assignment',
    readValue: readFieldText,
    labels: 'address, addr, phone, mobile, email',
  },
];
