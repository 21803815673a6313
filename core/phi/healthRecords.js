// FHIR resources about one person. Directory and terminology resources, such as Organization, hold no PHI.
const PATIENT_RESOURCES = `Patient Person RelatedPerson Coverage Claim ExplanationOfBenefit Encounter
  Appointment Observation Condition Procedure Immunization AllergyIntolerance DiagnosticReport Specimen
  ImagingStudy CarePlan ServiceRequest DocumentReference Composition Consent QuestionnaireResponse
  FamilyMemberHistory MedicationRequest MedicationStatement MedicationDispense MedicationAdministration`
  .split(/\s+/)
  .join('|');

const FHIR_JSON = new RegExp(`resourceType["']?\\s*:\\s*["'](?:${PATIENT_RESOURCES})["']`);

const RECORD_FORMATS = [
  // HL7 v2: a message header, or a patient segment by itself.
  {
    kind: 'health-record',
    pattern: /\b(?:MSH\|\^~|(?:PID|PV1|NK1|IN1|GT1|OBR|OBX)\|\d{0,4}\|[^|\n]{0,200}\|[^|\n]{0,200}\|)/,
  },
  {
    kind: 'health-record',
    pattern: new RegExp(`<(?:Bundle|${PATIENT_RESOURCES})\\s[^<>]{0,200}hl7\\.org/fhir`),
  },
  // SMART Health Cards and Links.
  { kind: 'health-card', pattern: /\bsh(?:c:\/[\d/]{6}|link:\/[\w-]{6})/i },
  // The EU Digital COVID Certificate, in Base45.
  { kind: 'health-card', pattern: /^\s*HC1:[\dA-Z $%*./:-]{6}/ },
  // A wristband's GS1 service relation number: bracketed, in a Digital Link, or as a raw element string.
  { kind: 'patient-id', pattern: /[(/]8018[)/] ?\d{18}/ },
  { kind: 'patient-id', pattern: /^(?:\][A-Za-z]\d)?\x1d?8018\d{18}(?:$|\x1d|9\d|8019)/ },
];

/** Recognises health data formats without parsing them: a finding runs from the record's start to the end of `text`. */
export function findHealthRecords(text) {
  if (FHIR_JSON.test(text)) {
    return [{ kind: 'health-record', start: Math.max(0, text.indexOf('{')), end: text.length }];
  }
  return RECORD_FORMATS.filter(({ pattern }) => pattern.test(text)).map(({ kind, pattern }) => ({
    kind,
    start: text.search(pattern),
    end: text.length,
  }));
}
