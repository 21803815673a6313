// Post, couriers, tolls, parking, transport, tax and public services.
export const SERVICE_BRANDS = `
USPS | usps | usps.{com,gov}
UPS | ups? | ups.com
FedEx | fedex | fedex.com
DHL | dhl | dhl.{com,de,nl,fr,it,es,pl,at,ch,be,se,co.uk} dhlparcel.{nl,be,es,co.uk} dhlecommerce.{nl,co.uk} dhlexpress.{nl,be,fr}
DPD | dpd | dpd.{com,de,fr,ie,co.uk,com.pl} dpdlocal.co.uk dpdgroup.com
GLS | gls? | gls-group.{com,eu} gls-pakete.de gls-italy.com gls-spain.es
Evri | evri | evri.com
Hermes | myhermes hermes? | myhermes.de hermesworld.com
Royal Mail | royalmail | royalmail.com royalmailgroup.com
Parcelforce | parcelforce | parcelforce.com
Post Office | postoffice? | postoffice.co.uk
An Post | anpost? | anpost.{com,ie}
Canada Post | canadapost postescanada | canadapost-postescanada.ca canadapost.ca postescanada.ca
Purolator | purolator | purolator.com
Australia Post | auspost australiapost | auspost.com.au
NZ Post | nzpost | nzpost.co.nz
Deutsche Post | deutschepost | deutschepost.{de,com}
Swiss Post | swisspost | post.ch swisspost.{ch,com}
La Poste | laposte? colissimo | laposte.{fr,net} colissimo.fr
Chronopost | chronopost | chronopost.fr
Mondial Relay | mondialrelay | mondialrelay.{fr,be,es,nl,com}
bpost | bpost | bpost.be
PostNL | postnl | postnl.{nl,be}
PostNord | postnord | postnord.{com,se,dk,no,fi}
Posten | posten? | posten.no
Posti | posti? | posti.fi
Poste Italiane | posteitaliane postepay | poste.it posteitaliane.it postepay.it
Correos | correos | correos.{es,com,cl,go.cr} correosexpress.{com,es}
Correios | correios | correios.com.br
CTT | ctt? | ctt.pt
SEUR | seur? | seur.com
InPost | inpost? | inpost.{pl,it,es,eu,co.uk}
Poczta Polska | pocztapolska | poczta-polska.pl
Česká pošta | ceskaposta | ceskaposta.cz
Packeta | packeta zasilkovna | packeta.{com,sk} zasilkovna.cz
PTT | ptt? | ptt.gov.tr
Aramex | aramex | aramex.{com,com.au,co.nz}
Emirates Post | emiratespost | emiratespost.ae
India Post | indiapost | indiapost.gov.in
SingPost | singpost | singpost.com
Japan Post | japanpost jppost | japanpost.jp
Yamato Transport | kuronekoyamato yamato? | kuronekoyamato.co.jp
Sagawa Express | sagawa? | sagawa-exp.co.jp
Estafeta | estafeta? | estafeta.com
E-ZPass | ezpass | e-zpassiag.com e-zpassny.com ezpassnj.com ezpassva.com ezpassnh.com ezpassde.com ezpassmaineturnpike.com ezpassoh.com ezpassritba.com
SunPass | sunpass | sunpass.com
FasTrak | fastrak bayareafastrak | bayareafastrak.org fastrak.org
The Toll Roads | thetollroads | thetollroads.com
TxTag | txtag | txtag.org
NTTA | ntta | ntta.org
EZDriveMA | ezdrivema | ezdrivema.com
DriveEzMD | driveezmd | driveezmd.com
Peach Pass | peachpass | peachpass.com mypeachpass.com
NC Quick Pass | ncquickpass | ncquickpass.com
Illinois Tollway | illinoistollway getipass ipass? | illinoistollway.com getipass.com
Good To Go | mygoodtogo | mygoodtogo.com
PA Turnpike | paturnpike | paturnpike.com paturnpiketollbyplate.com
407 ETR | 407etr | 407etr.com
Linkt | linkt | linkt.com.au
eFlow | eflow? | eflow.ie
Telepass | telepass | telepass.{com,it}
Autostrade per l’Italia | autostrade? | autostrade.it
ASFINAG | asfinag | asfinag.at
Ulys | ulys? vinciautoroutes | vinci-autoroutes.com ulys.com
Sanef | sanef | sanef.com
Via Verde | viaverde? | viaverde.pt
AutoPASS | autopass? | autopass.no
Salik | salik? | salik.ae
Sem Parar | semparar | semparar.com.br
ETC Meisai | etcmeisai | etc-meisai.jp
PayByPhone | paybyphone | paybyphone.{com,co.uk,fr,de,ch,it}
ParkMobile | parkmobile | parkmobile.{io,com,us,nl,co.uk}
RingGo | ringgo myringgo | ringgo.co.uk myringgo.{co.uk,com}
EasyPark | easypark | easypark.{com,net,se,no,dk,fi,de,at,ch,it,es,fr,nl,be,si,ca,com.au} easyparkgroup.com
JustPark | justpark | justpark.com
Passport Parking | passportparking ppprk | passportparking.com ppprk.com passportinc.com
Flowbird | flowbird | flowbird.{com,group,fr} flowbirdapp.com
SpotHero | spothero | spothero.com
ParkWhiz | parkwhiz | parkwhiz.com
Parkster | parkster | parkster.{com,se,de}
APCOA | apcoa | apcoa.{com,de,at,it,ie,se,no,dk,pl,nl,be,ch,co.uk} apcoaconnect.{com,ie}
Q-Park | qpark | q-park.{com,nl,de,fr,be,ie,dk,co.uk}
NCP | ncp? | ncp.co.uk
Parkingeye | parkingeye | parkingeye.co.uk
HONK | honkmobile | honkmobile.com
Telpark | telpark | telpark.com
SwissPass | swisspass | swisspass.ch
SNCF | sncf | sncf.{com,fr} sncf-connect.com sncf-voyageurs.com sncf-reseau.com
Eki-net | ekinet | eki-net.com
IRS | irs? | irs.gov
Social Security | ssa? | ssa.gov
HMRC | hmrc | gov.uk
DVLA | dvla | gov.uk
GOV.UK | govuk | gov.uk
NHS | nhs? | nhs.uk
TV Licensing | tvlicensing | tvlicensing.co.uk
Canada Revenue Agency | cra? canadarevenue | canada.ca
myGov | mygov | my.gov.au mygov.in
Australian Taxation Office | ato? | ato.gov.au
Impots.gouv.fr | impots? impotsgouv | impots.gouv.fr
ANTAI | antai | antai.gouv.fr
Ameli | ameli | ameli.fr
ELSTER | elster? | elster.de
FinanzOnline | finanzonline | bmf.gv.at
Belastingdienst | belastingdienst | belastingdienst.nl
DigiD | digid | digid.nl
CJIB | cjib | cjib.nl
Agenzia delle Entrate | agenziaentrate | agenziaentrate.gov.it
INPS | inps | inps.it
pagoPA | pagopa | pagopa.{gov.it,it}
Agencia Tributaria | agenciatributaria aeat | agenciatributaria.{gob.es,es}
DGT | dgt? | dgt.es
Skatteverket | skatteverket | skatteverket.se
Skatteetaten | skatteetaten | skatteetaten.no
Receita Federal | receitafederal | gov.br
Gosuslugi | gosuslugi | gosuslugi.ru
e-Tax | etax? | nta.go.jp
Singpass | singpass | singpass.gov.sg
TEPCO | tepco | tepco.co.jp
`;
