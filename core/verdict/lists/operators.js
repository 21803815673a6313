import { parseSet } from './parseList.js';

// Sites that printed codes often name and that popularity rankings miss.

const PARKING = `
lazparking.com spplus.com parking.com impark.com premiumparking.com aceparking.com abmparking.com
diamondparking.com propark.com metropolis.io parkchicago.com parknycapp.com meterup.org parksmarter.com
t2systems.com clickandpark.com theparkingspot.com pnf.com parkopedia.{com,co.uk} greenp.com hotspotparking.com
parkindigo.{com,ca} indigoneo.{fr,es,be,ca} preciseparklink.com mipermit.com eurocarparks.com
smartparking.com yourparkingspace.co.uk sabaparking.co.uk horizonparking.co.uk parkonomy.com parkingtag.ie
payzone.ie parkmagic.net contipark.de interparking.{com,be,nl} mobilet.de parkandjoy.de handyparken.at
parkingpay.ch yellowbrick.nl parkbee.com park-line.nl 4411.{be,io} effia.com zenpark.com onepark.{fr,co}
parclick.{com,es} elparking.com saba.{es,eu} empark.com mycicero.it mooneygo.it skycash.com mobiparking.pl
mpay.pl aimopark.{se,no,fi} autopay.io parkman.io pango.co.il parkin.ae parking.sg cellopark.com.au
wilsonparking.{com.au,co.nz} secureparking.com.au paystay.com.au carepark.com.au estapar.com.br times-info.net
`;

const TOLLS_AND_CHARGING = `
hctra.org e-470.com expresstoll.com cfxway.com floridasturnpike.com pikepass.com myktag.com riverlink.com
tollsbymailny.com tollbyplate.com expresslanes.com metroexpresslanes.net geauxpass.com merseyflow.co.uk
m6toll.co.uk tt2.co.uk etoll.ie toll-collect.de go-maut.at edalnice.cz eznamka.sk dars.si nemzetiutdij.hu
bgtoll.bg hac.hr portugaltolls.com pagamentodeportagens.pt aprr.fr bipandgo.com pedemontana.com epass24.com
oresundsbron.com storebaelt.dk brobizz.com e-tol.nl eastlink.com.au
touchngo.com.my sanral.co.za chargepoint.com evgo.com electrifyamerica.com blinkcharging.com ionity.eu
fastnedcharging.com allego.eu pod-point.com instavolt.co.uk gridserve.com plugsurfing.com monta.{com,app}
li.me bird.co voi.com ridedott.com bolt.eu nextbike.{de,com,net} citibikenyc.com
`;

const TAX_AND_PUBLIC_SERVICES = `
revenue.ie bzst.de zoll.de bund.de service-public.fr urssaf.fr belgium.be skat.dk borger.dk vero.fi suomi.fi
altinn.no emta.ee vmi.lt anaf.ro aade.gr mojedane.cz financnasprava.sk overheid.nl europa.eu revenuquebec.ca
ontario.ca sii.cl pay1040.com officialpayments.com acipayonline.com paymentus.com invoicecloud.com
`;

const MENUS_AND_TICKETS = `
toasttab.com clover.com chownow.com olo.com popmenu.com getbento.com menufy.com gotab.io spoton.com
untappd.com opentable.{com,de,co.uk} resy.com sevenrooms.com exploretock.com thefork.{com,fr,it,es}
quandoo.{com,de,at} zenchef.com covermanager.com tablecheck.com sundayapp.{com,io} meandu.{com,app} mryum.com
flipdish.com storekit.com qlub.io orderbird.com gastronovi.com resmio.com lightspeedhq.com tabelog.com
doordash.com grubhub.com deliveroo.{co.uk,fr,it,be} just-eat.{co.uk,ie,es} lieferando.{de,at} thuisbezorgd.nl
takeaway.com wolt.com glovoapp.com foodpanda.com ifood.com.br rappi.com zomato.com swiggy.com grab.com
tripadvisor.{com,de,fr,it,es,co.uk} yelp.com eventbrite.{com,ca,de,fr,es,it,ie,co.uk,com.au} eventim.de axs.com
dice.fm seetickets.com tickettailor.com pretix.eu ti.to lu.ma luma.com meetup.com gs1.org line.me
`;

const EVENTS_AND_GIVING = `
cvent.com whova.com swapcard.com bizzabo.com sessionize.com papercall.io pretalx.com easychair.org humanitix.com
weezevent.com sympla.com.br peatix.com tiqets.com getyourguide.com izi.travel smartify.org bloombergconnects.org
donorbox.org givebutter.com helloasso.com betterplace.org tithe.ly pushpay.com
`;

export const OPERATOR_DOMAINS = parseSet(
  PARKING + TOLLS_AND_CHARGING + TAX_AND_PUBLIC_SERVICES + MENUS_AND_TICKETS + EVENTS_AND_GIVING,
);
