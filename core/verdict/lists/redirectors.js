import { parseAddressList } from './addressList.js';

export const SHORTENERS = parseAddressList(`
bit.ly bitly.{com,ws,cx} j.mp bit.do t.co t.ly t.cn tinyurl.com tiny.{cc,one,pl} goo.{gl,su,by} ow.ly buff.ly
is.gd v.gd da.gd x.gd rb.gy rebrand.ly cutt.{ly,us} shorturl.{at,asia,fm,gg,ac} short.{io,gy,cm} shorter.me
shorten.{is,ee,tv} shrtco.de s.id lnkd.in lnk.{to,ink} bl.ink snip.ly soo.gd s2r.co clck.ru vk.cc u.to u.nu
v.ht tr.im adf.ly ouo.{io,press} shorte.st sh.st bc.vc linkvertise.com dub.{sh,link} kutt.it urlz.fr lc.cx
urlr.me t1p.de kurzelinks.de ogy.de 0cn.de reurl.cc ppt.cc lihi.cc lihi1.{cc,com} lihi2.{cc,com} pse.is
risu.io url.cn dwz.cn suo.im han.gl vo.la me2.do buly.kr url.kr ur0.{cc,link} ux.nu urx.nu surl.{li,lu}
abre.ai encurtador.{com.br,dev} encr.pw l1nk.dev l1nq.com acortar.link acesse.{one,dev} n9.cl cli.re bom.so
gg.gg 2u.pw 2ly.link 2cm.es 2no.co 1url.{cz,com} y2u.be tny.im tinu.be t2m.io m.tb.cn dlvr.it ift.tt trib.al
po.st mcaf.ee hubs.{ly,la,li} eepurl.com sc.link shor.by geni.us smarturl.it zpr.io spoo.me ulvis.net
chilp.it clc.{am,to} cl.gy hyp.ae rotf.lol urlis.net ln.run snip.link swiy.co linkly.link fb.me we.tl
iplogger.{org,com,ru,co} grabify.link page.link app.link app.goo.gl onelink.me sng.link go.link adj.st
yip.su bitly.{net,lc} pulse.ly one.link tiny.ie tinyurl.mobi urly.it urlz.de shorturl.me short-link.me
shortlink.uk s.yam.com b.link mub.me inx.lv wa.link
translate.google.com/{translate,website} s.free.fr
share.google linkedin.com/{slink,redir/} ct.sendgrid.net list-manage.com/track/ mandrillapp.com/track/
awstrack.me rs6.net hubspotlinks.com klclick.com sendibt2.com sendibt3.com sendibm1.com mjt.lu
doubleclick.net googleadservices.com bing.com/ck/ baidu.com/link google.com/{url,amp/,aclk}
`);

export const QR_REDIRECTORS = parseAddressList(`
qrco.de l.ead.me l.ead.ac q-r.to qr.{io,net,codes,link,ae} qrs.ly qr1.{be,at} qrto.org qrfy.{com,io,mobi}
me-qr.com me-qr.co scnv.io scanova.io/qr scan.page scanned.page qrcodes.pro qrcc.{me,io} qrd.by qr-code.click
qr-codes.io qrcode.link qrcodechimp.page linko.page flowcode.com/{p/,page/} flowto.it flow.page uqr.{to,me} myqrcode.mobi
qrtiger.com/qr qrcode-tiger.com/qr qrstuff.com/r/ qrcodeveloper.com/code qr-code-generator.com/q/ qrlink.to
qr.page qr.w69b.com qrgo.page qrkit.co hovqr.{me,io} hov.to delivr.com onelink.to beaconstac.mobi eqrco.de
kaywa.me qr.de
`);

// These look like entries above, but lead only to the operator's own pages.
export const FIXED_DESTINATIONS = parseAddressList('maps.app.goo.gl photos.app.goo.gl goo.gl/maps/');
