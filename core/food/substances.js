// Sources: Regulation (EC) 1333/2008, Annexes II and V, with its amendments, and Regulation (EU) 1169/2011,
// Annexes II and III. The law says only "authorised" or "not authorised"; euStatus is model-labelled.
// A row is [id, name, aliases separated by commas]. `ground` is a key of food.grounds in the locale.
const SUBSTANCE_GROUPS = [
  {
    euStatus: 'banned',
    ground: 'genotoxicity',
    rows: [
      [
        'e171',
        'Titanium dioxide',
        'titanium oxide, dioxyde de titane, Titandioxid, dióxido de titanio, biossido di titanio',
      ],
    ],
  },
  {
    euStatus: 'banned',
    ground: 'missingData',
    rows: [
      ['e203', 'Calcium sorbate', 'sorbate de calcium'],
      ['e311', 'Octyl gallate'],
      ['e312', 'Dodecyl gallate', 'lauryl gallate'],
      ['e483', 'Stearyl tartrate'],
    ],
  },
  {
    euStatus: 'banned',
    ground: 'authorisationEnded',
    rows: [
      ['e556', 'Calcium aluminium silicate', 'aluminium calcium silicate, calcium aluminosilicate'],
      ['e558', 'Bentonite'],
      ['e559', 'Aluminium silicate (kaolin)'],
    ],
  },
  {
    euStatus: 'banned',
    ground: 'notAuthorised',
    rows: [
      ['e121', 'Citrus Red 2'],
      ['e128', 'Red 2G'],
      ['e143', 'Green 3 (Fast Green FCF)', 'fast green'],
      ['e154', 'Brown FK'],
      ['e160f', 'Ethyl ester of beta-apo-8′-carotenoic acid'],
      ['e161g', 'Canthaxanthin', 'canthaxanthine'],
      ['e201', 'Sodium sorbate', 'sorbate de sodium'],
      ['e216', 'Propylparaben', 'propyl paraben, propyl p-hydroxybenzoate'],
      ['e217', 'Sodium propylparaben', 'sodium propyl paraben, sodium propyl p-hydroxybenzoate'],
      ['e230', 'Biphenyl', 'diphenyl'],
      ['e240', 'Formaldehyde'],
      ['e443', 'Brominated vegetable oil', 'brominated soybean oil, BVO'],
      ['e912', 'Montan acid esters', 'montanic acid esters'],
      ['e924', 'Potassium bromate', 'bromated flour, bromated wheat flour, bromato de potasio, E924a'],
      ['e925', 'Chlorine'],
      ['e926', 'Chlorine dioxide'],
      ['e927a', 'Azodicarbonamide', 'azodicarbonamida'],
      ['e928', 'Benzoyl peroxide', 'peroxyde de benzoyle'],
    ],
  },
  {
    euStatus: 'restricted',
    childAlert: true,
    ground: 'attentionWarning',
    rows: [
      ['e102', 'Yellow 5 (Tartrazine)', 'Tartrazin, tartrazina, amarillo 5'],
      ['e104', 'Quinoline Yellow', 'jaune de quinoléine, Chinolingelb'],
      ['e110', 'Yellow 6 (Sunset Yellow FCF)', 'sunset yellow, jaune orangé S, Gelborange S, amarillo 6'],
      ['e122', 'Azorubine (carmoisine)', 'Azorubin, azorrubina, carmoisina'],
      ['e124', 'Ponceau 4R', 'ponceau 4 R, cochineal red A, rouge cochenille A, Cochenillerot A'],
      ['e129', 'Red 40 (Allura Red AC)', 'allura red, rouge allura, Allurarot, rojo allura, rojo 40'],
    ],
  },
  {
    euStatus: 'restricted',
    childAlert: true,
    ground: 'nitriteLimits',
    rows: [
      ['e249', 'Potassium nitrite', 'nitrite de potassium, Kaliumnitrit, nitrito potásico'],
      [
        'e250',
        'Sodium nitrite',
        'nitrite de sodium, Natriumnitrit, nitrito sódico, nitrito di sodio, nitrito de sodio',
      ],
    ],
  },
  {
    euStatus: 'restricted',
    ground: 'nitrateLimits',
    rows: [
      ['e251', 'Sodium nitrate', 'nitrate de sodium, Natriumnitrat, nitrato sódico, nitrato di sodio'],
      ['e252', 'Potassium nitrate', 'saltpetre, saltpeter, nitrate de potassium, Kaliumnitrat'],
    ],
  },
  {
    euStatus: 'restricted',
    ground: 'noDirectSale',
    rows: [
      ['e123', 'Amaranth dye', 'FD&C Red 2'],
      ['e127', 'Red 3 (Erythrosine)', 'Erythrosin, eritrosina, rojo 3'],
      ['e173', 'Aluminium powder'],
      ['e180', 'Litholrubine BK', 'litholrubine, lithol rubine'],
    ],
  },
  {
    euStatus: 'restricted',
    ground: 'phaseOut',
    rows: [
      ['smoke-flavouring', 'Smoke flavouring', 'smoke flavour, liquid smoke, arôme de fumée, Raucharoma'],
    ],
  },
  {
    euStatus: 'restricted',
    ground: 'allergen',
    rows: [
      [
        'e220',
        'Sulphur dioxide (sulphites)',
        'anhydride sulfureux, dioxyde de soufre, Schwefeldioxid, dióxido de azufre, anidride solforosa',
      ],
      ['e221', 'Sodium sulphite', 'sulfite de sodium, Natriumsulfit'],
      ['e222', 'Sodium hydrogen sulphite', 'sodium bisulphite, bisulfite de sodium'],
      [
        'e223',
        'Sodium metabisulphite',
        'disulfite de sodium, métabisulfite de sodium, Natriummetabisulfit, metabisulfito sódico',
      ],
      [
        'e224',
        'Potassium metabisulphite',
        'disulfite de potassium, métabisulfite de potassium, Kaliummetabisulfit, metabisulfito potásico',
      ],
      ['e226', 'Calcium sulphite'],
      ['e227', 'Calcium hydrogen sulphite', 'calcium bisulphite'],
      ['e228', 'Potassium hydrogen sulphite', 'potassium bisulphite, bisulfite de potassium'],
    ],
  },
  {
    euStatus: 'caution',
    childAlert: true,
    ground: 'caffeineWarning',
    rows: [['caffeine', 'Caffeine', 'caféine, Koffein, Coffein, cafeína, caffeina']],
  },
  {
    euStatus: 'caution',
    childAlert: true,
    ground: 'sterolWarning',
    rows: [
      ['plant-sterols', 'Plant sterols or stanols', 'plant sterol, plant stanol, phytosterol, phytostanol'],
    ],
  },
  {
    euStatus: 'caution',
    ground: 'phenylalanine',
    rows: [
      ['e951', 'Aspartame', 'Aspartam, aspartamo'],
      ['e962', 'Aspartame-acesulfame salt', 'salt of aspartame-acesulfame'],
    ],
  },
  {
    euStatus: 'caution',
    ground: 'laxative',
    rows: [
      ['e420', 'Sorbitol', 'Sorbit, Sorbitsirup, sorbitolo'],
      ['e421', 'Mannitol', 'Mannit, manitol, mannitolo'],
      ['e953', 'Isomalt'],
      ['e965', 'Maltitol', 'Maltit, Maltitsirup, maltitolo'],
      ['e967', 'Xylitol', 'Xylit, xilitol, xilitolo'],
      ['e968', 'Erythritol', 'Erythrit, eritritol, eritritolo'],
    ],
  },
  {
    euStatus: 'caution',
    ground: 'bloodPressure',
    rows: [['liquorice', 'Liquorice (glycyrrhizinic acid)', 'licorice, glycyrrhizin, réglisse, Süßholz']],
  },
];

/** Ordered by severity. A name, and the synonym in its parentheses, are aliases too. */
export const SUBSTANCES = SUBSTANCE_GROUPS.flatMap(({ euStatus, childAlert = false, ground, rows }) =>
  rows.map(([id, name, aliasList]) => {
    const eNumber = /^e\d/.test(id) ? id.replace('e', 'E') : null;
    return {
      id,
      name,
      eNumber,
      aliases: [...name.replace(')', '').split(' ('), ...(aliasList?.split(', ') ?? [])],
      additiveTags: eNumber ? [`en:${id}`] : [],
      euStatus,
      childAlert,
      ground,
    };
  }),
);
