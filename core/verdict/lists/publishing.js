import { parseAddressList } from './addressList.js';
import { parseSet } from './parseList.js';

/** Services that give anyone a subdomain and are missing from the Public Suffix List's private section. */
export const HOSTING_DOMAINS = parseSet(`
weebly.com weeblysite.com wpcomstaging.com home.blog godaddysites.com jimdofree.com
jimdosite.com mystrikingly.com strikingly.com site123.me yolasite.com webs.com tripod.com ucoz.{com,net,ru,org}
at.ua webnode.{com,page,fr,es,it,cz,pt,nl,mx,co.uk,com.br} tilda.ws mozello.com mozellosite.com
ukit.me simdif.com sitey.me webstarts.com website2.me websites.co.in bravesites.com jigsy.com snappages.site
webwave.dev hpage.com page.tl zohosites.{com,eu,in} odoo.com bitrix24.{site,shop} zyrosite.com
hostingersite.com 000webhostapp.com myportfolio.com mobirisesite.com renderforestsites.com dorik.io
durable.co umso.co typedream.app softr.app glide.page super.site unicornplatform.page gamma.site
mailchimpsites.com ubpages.com unbouncepages.com lpages.co pagedemo.co myclickfunnels.com systeme.io
hs-sites.com hs-sites-eu1.com hubspotpagebuilder.{com,eu} mykajabi.com teachable.com ck.page
getresponsesite.com gr-site.com mailerpage.io subscribepage.io company.site mybigcommerce.com gitbook.io
neocities.org surge.sh glitch.me tiiny.{site,co} w3spaces.com codeanyapp.com stackblitz.io site44.com
mybluehost.me temporary.site myftpupload.com secureserver.net wpengine.com kinsta.cloud cloudwaysapps.com
sg-host.com dreamhosters.com stackstaging.com tw1.ru swtest.ru xsph.ru beget.tech webcindario.com
infinityfreeapp.com epizy.com rf.gd great-site.net lovestoblog.com wuaze.com free.nf kesug.com ct.ws 42web.io
iceiy.com atwebpages.com mywebcommunity.org royalwebhosting.net freehostia.com x10.{mx,bz}
somee.com freewebhostmost.com serv00.net mooo.com us.to chickenkiller.com crabdance.com ignorelist.com
strangled.net jumpingcrab.com twilightparadox.com dynu.{net,com} ddnsfree.com mywire.org dns.army ydns.eu
loca.lt serveo.net sharepoint.com my.canva.site windows.net amazonaws.com googleusercontent.com aliyuncs.com
myqcloud.com backblazeb2.com wasabisys.com contabostorage.com b-cdn.net appdomain.cloud fleek.co 4everland.app
sakura.ne.jp home.pl akamaihd.net bigcartel.com amebaownd.com squarespace.com onepage.me boxmode.io
daftpage.com ac-page.com m-pages.com brizy.site site.pro weblium.site nicepage.io ucraft.site
sitebeat.site webador.{com,de,fr,co.uk} jouwweb.nl e-monsite.com wifeo.com mypixieset.com
flazio.{com,site} landingi.com swipepages.net teemill.com mailerpage.com kit.com hubside.fr studio.site
vastserve.com liveblog365.com unaux.com ezyro.com hstn.me totalh.net web1337.net fast-page.org is-best.net
is-great.{net,org} my-board.org 22web.org 66ghz.com html-5.me talk4fun.net 10001mb.com 2kool4u.net a0001.net
likesyou.org loveslife.biz mydiscussion.net nichesite.org social-networking.me synergize.co infy.uk page.gd
xo.je gt.tc onlinewebshop.net getenjoyment.net sportsontheweb.net medianewsonline.com scienceontheweb.net
myartsonline.com mygamesonline.org mypressonline.com eu5.{org,net} ueuo.com 6te.net orgfree.com hostfree.pw
closte.com nxcli.{net,io} pantheon.io cdn77.org azureedge.net work.gd run.place linkpc.net publicvm.com
freeddns.com dns04.com dns05.com dnsrd.com ddns.{info,name,us,ms,mobi} dynamic-dns.net mrbasic.com mrface.com
mrbonus.com serveuser.com serveusers.com itsaol.com ns01.{us,info,biz} ns02.{us,info,biz} zzux.com qpoe.com
x24hr.com 25u.com 4pu.com ygto.com jetos.com jkub.com otzo.com wikaba.com toythieves.com instanthq.com
onmypc.{net,org,us,info,biz} mefound.com dsmtp.com ikwb.com justdied.com longmusic.com kozow.com giize.com
ocry.com ddnss.eu netsons.org univer.se codesandbox.io
wordpress.com tumblr.com substack.com medium.com livejournal.com typepad.com over-blog.com hatenablog.com
tistory.com blogspot.com blogfa.com mihanblog.com blogsky.com jimdo.com myshopify.com mitiendanube.com
`);

/** Byethost's numbered servers, and the country aliases that Blogger no longer hands out. */
export const HOSTING_FAMILY = /^(?:blogspot\.(?:com?\.)?[a-z]{2}|byethost\d*\.com)$/;

export const PUBLIC_FORMS = parseAddressList(`
forms.gle docs.google.com/{forms/,a/} forms.office.com forms.microsoft.com forms.cloud.microsoft
customervoice.microsoft.com typeform.com jotform.{com,me,co,us} jotformeu.com tally.so/r/ wufoo.com/forms/
surveymonkey.com/r/ formstack.com/forms/ cognitoforms.com 123formbuilder.com formsite.com paperform.co
fillout.com forms.app heyform.net formspark.io zohopublic.{com,eu,in} forms.zoho.com zfrmz.com
forms.yandex.{ru,com} forms.monday.com forms.clickup.com form.asana.com hsforms.com smartsheet.com/b/form/
airtable.com/{app,shr} qualtrics.com/jfe/ surveyheart.com questionpro.com/t/ sibforms.com framaforms.org
abcsubmit.com powr.io
`);

export const PUBLIC_PAGES = parseAddressList(`
sites.google.com docs.google.com drive.google.com script.google.com lookerstudio.google.com
drive.usercontent.google.com storage.cloud.google.com sway.office.com sway.cloud.microsoft onedrive.live.com
1drv.ms dropbox.com/{s/,sh/,scl/} dropboxusercontent.com paper.dropbox.com box.com/{s/,notes/} docsend.com/view/
wetransfer.com/downloads/ mediafire.com mega.nz express.adobe.com spark.adobe.com indd.adobe.com
acrobat.adobe.com/{id/,link/} canva.com/design/ notion.so coda.io/d/ gamma.app/docs/ evernote.com/shard/
padlet.com prezi.com/{i/,view/} view.genially.com view.genial.ly flipsnack.com publuu.com telegra.ph graph.org
pastebin.com justpaste.it rentry.co hackmd.io gist.github.com codepen.io jsfiddle.net mailchi.mp ipfs.io
cloudflare-ipfs.com gateway.pinata.cloud arweave.net linktr.ee tr.ee bio.{link,site,fm} lnk.bio linkin.bio
beacons.ai taplink.{cc,ws} campsite.bio solo.to msha.ke hoo.be linkpop.com heylink.me allmylinks.com
linkbio.co linkr.bio lit.link litelink.at hopp.bio bento.me direct.me mssg.me keepo.io joy.link allmy.bio
linkfly.to linkme.bio snipfeed.co many.link magic.ly tap.bio biolinky.co instabio.cc taap.it link.space hyperfollow.com
my.visme.co docs.zoom.us/doc/
`);

/**
 * Vendors that put a business's listing, menu or event into their own template, on a subdomain. Such a tenant
 * inherits no trust: it is an unknown site, judged by its own name.
 */
export const TEMPLATE_DOMAINS = parseSet(`
business.site negocio.site metro.{rest,bar,biz} eatbu.com ueniweb.com upmenusite.com goomer.app menudino.com
ola.click splashthat.com heysummit.com sched.com eventsair.com
`);
