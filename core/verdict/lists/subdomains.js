import { parseSet } from './parseList.js';

/** Subdomains that any business might print. Like "www", they say nothing about a site. */
export const ORDINARY_SUBDOMAINS = parseSet(`
www m mobile app apps web go qr scan link links info my portal menu menus carta carte cardapio karte speisekarte
order orders ordering table tables eat food restaurant cafe bar hotel guest wifi book booking bookings reserve
reservations checkin ticket tickets event events visit tour guide audio museum map maps shop store pay checkout
donate give parking park rewards loyalty feedback survey review reviews register login account accounts secure
support help blog news jobs careers library en de fr es it nl pt
`);
