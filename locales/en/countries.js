import { countries } from 'i18n-iso-countries/langs/en.json';

// Hermes has no Intl.DisplayNames. An entry is a name or a list of names, the formal one first.
const formalNames = Object.entries(countries).map(([code, names]) => [code, [names].flat()[0]]);

export default {
  ...Object.fromEntries(formalNames),
  CN: 'China',
  IR: 'Iran',
  MK: 'North Macedonia',
  RU: 'Russia',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};
