import { parseList } from '../../core/verdict/lists/parseList.js';

// The small businesses in the data are nearly all restaurants. These made-up names stand for the other
// trades, which often go by initials that would otherwise look random.

const TRADES_BY_SUFFIXES = {
  'com com com net org co.uk com.au ca': `
    law legal cpa tax accounting insurance realty homes properties dental clinic vet physio pharmacy optical
    auto autorepair motors tires towing plumbing electric hvac roofing builders construction landscaping cleaning
    salon hair barbers nails spa fitness gym yoga dance music photo studio design print florist jewelers books
    museum gallery theatre library church school academy club golf hotel inn tours travel farm consulting group`,
  'de de at ch com':
    'praxis zahnarzt friseur autohaus kanzlei elektro bau apotheke gemeinde verein reisen museum',
  'fr fr be com': 'coiffure garage cabinet pharmacie mairie musee plomberie immobilier ecole camping',
  'es com.mx com.ar com': 'clinica taller peluqueria abogados farmacia museo inmobiliaria colegio turismo',
  'com.br pt com': 'advocacia clinica imoveis oficina contabilidade escola pousada',
  'it it com': 'studio farmacia officina museo albergo immobiliare parrucchiere',
  'nl be': 'kapsalon tandarts fietsen makelaar gemeente bouw rijschool',
};

const TRADE_GROUPS = Object.entries(TRADES_BY_SUFFIXES).flatMap(([suffixes, trades]) =>
  parseList(trades).map((trade) => ({ trade, suffixes: parseList(suffixes) })),
);

/** A made-up host that joins a trade to initials or to one of `ownerWords`. */
export function createBusinessHost(ownerWords, random) {
  const { trade, suffixes } = random.pickItem(TRADE_GROUPS);
  const initials = random.createText('abcdefghjklmnprstvw', random.getInteger(2, 3));
  const owner = random.pickItem([initials, random.pickItem(ownerWords)]);
  const words = random.getInteger(1, 4) === 1 ? [trade, owner] : [owner, trade];
  return `${words.join(random.pickItem(['', '', '', '-']))}.${random.pickItem(suffixes)}`;
}
