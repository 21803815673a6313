import { countries } from 'i18n-iso-countries/langs/en.json';

// Hermes has no Intl.DisplayNames. An entry is a name or a list of names, the usual one first.
export default Object.fromEntries(
  Object.entries(countries).map(([code, names]) => [code, [names].flat()[0]]),
);
