import { parseSet } from './parseList.js';

/** Cheap or free endings where scams far outnumber real businesses. Mixed ones are left to the model. */
export const ABUSED_SUFFIXES = parseSet(`
top xyz icu cfd sbs cyou bond click buzz monster quest lol mom pics autos boats homes motorcycles yachts
hair skin makeup beauty baby tk ml ga cf gq pw xin wang ren vip win bid loan men date download racing review
stream party trade faith cricket accountant webcam gdn qpon zip mov cam work support help ink kim pink country
my.id biz.id web.id sa.com za.com ru.com
`);

/** Only a country's own authorities can register under these. */
export const GOVERNMENT_SUFFIXES = parseSet(`
gov mil gov.uk nhs.uk police.uk gov.scot mygov.scot gov.wales gov.ie gouv.fr gob.es gov.it gov.pt gov.pl gv.at admin.ch
gc.ca gov.au govt.nz go.jp lg.jp go.kr gov.sg gov.hk gov.tw gov.il gov.ae
`);

/** Private entries of the Public Suffix List that sell or assign names as a registry does. */
export const REGISTRY_SUFFIXES = parseSet(`
uk.{com,net} us.{com,org} eu.com de.com br.com cn.com jpn.com mex.com sa.com za.com ru.com it.com co.com
gb.net jp.net se.net hu.net in.net com.{de,se,ru} co.{nl,no,cz,pl,ca,ua} net.ru org.ru edu.ru ac.ru gov.ru
spb.ru msk.ru nov.ru biz.{ua,at} info.at priv.at krakow.pl poznan.pl wroc.pl gda.pl gdansk.pl gdynia.pl
sopot.pl gliwice.pl lublin.pl lodz.pl zakopane.pl art.pl med.pl withgoogle.com
`);

/** Country endings that are sold worldwide, so that a brand's name under one is no sign of a local branch. */
export const OPEN_COUNTRY_ENDINGS = parseSet(
  'ac ai am cc cm cn co cx fm gd gg im io la ly me ms nu om ru sh so st su to tv us vc ws',
);
