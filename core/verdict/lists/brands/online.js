// Mail, social networks, telecoms, shops, streaming, games and travel.
export const ONLINE_BRANDS = `
Google | google gmail | google.{com,org,ad,ae,at,be,bg,by,ca,ch,cl,cn,cz,de,dk,dz,ee,es,fi,fr,ge,gr,hr,hu,ie,is,it,kz,lk,lt,lu,lv,nl,no,pl,pt,ro,rs,ru,se,si,sk,co.uk,co.jp,co.in,co.id,co.il,co.ke,co.kr,co.ma,co.nz,co.th,co.ve,co.za,com.ar,com.au,com.bd,com.br,com.co,com.ec,com.eg,com.hk,com.mx,com.my,com.ng,com.pe,com.ph,com.pk,com.sa,com.sg,com.tr,com.tw,com.ua,com.uy,com.vn} gmail.com googlemail.com googleblog.com withgoogle.com googlesource.com google-analytics.com googletagmanager.com g.co g.page abc.xyz
YouTube | youtube | youtube.com youtu.be youtube-nocookie.com youtubekids.com
Microsoft | microsoft office365 onedrive sharepoint? outlook? hotmail | microsoft.{com,de,fr} microsoftonline.com microsoft365.com office.com office365.com live.com outlook.com hotmail.com onedrive.com cloud.microsoft
Apple | apple? appleid icloud itunes | apple.{com,co,de,fr,co.uk,com.cn,news} icloud.{com,com.cn} itunes.com
Yahoo | yahoo | yahoo.{com,co.jp,de,fr,co.uk} yahooinc.com
AOL | aol | aol.{com,de,co.uk}
Proton | protonmail | proton.me protonmail.com
GMX | gmx | gmx.{net,de,com,at,ch,fr}
IONOS | ionos | ionos.{com,de,fr,es,it,co.uk}
OVHcloud | ovh? ovhcloud | ovhcloud.com ovh.com
Aruba | aruba? | aruba.it
Naver | naver | naver.com navercorp.com
Adobe | adobe? | adobe.com
DocuSign | docusign | docusign.{com,net}
Dropbox | dropbox | dropbox.com
WeTransfer | wetransfer | wetransfer.com
Zoom | zoom? | zoom.{com,us}
Okta | okta? | okta.com
OpenAI | openai? chatgpt? | openai.com chatgpt.com
GitHub | github | github.{com,blog} githubuniverse.com githubstatus.com
Wikipedia | wikipedia | wikipedia.{org,com,de} wikimedia.org
Facebook | facebook | facebook.{com,de,fr,net} fb.com messenger.com m.me
Meta | meta? | meta.{com,ai}
Instagram | instagram | instagram.com instagr.am ig.me
WhatsApp | whatsapp | whatsapp.{com,net} wa.me
Telegram | telegram | telegram.{org,me} t.me
Signal | signal? | signal.{org,me}
WeChat | wechat | wechat.com qq.com
TikTok | tiktok | tiktok.com
Snapchat | snapchat | snapchat.com
LinkedIn | linkedin | linkedin.com
X | twitter | x.com twitter.com
Discord | discord | discord.{com,gg} discordapp.com
AT&T | att? | att.{com,net}
Verizon | verizon | verizon.{com,net} verizonwireless.com
T-Mobile | tmobile? | t-mobile.{com,pl,cz}
Xfinity | xfinity comcast | xfinity.com comcast.{com,net}
BT | btinternet | bt.com btinternet.com
Virgin Media | virginmedia | virginmedia.{com,ie}
Vodafone | vodafone | vodafone.{com,de,it,es,nl,pt,ie,gr,ro,cz,co.uk,com.au,com.tr,com.eg}
Telekom | telekom? | telekom.{de,com,hu,sk} t-online.de
Orange | orange? | orange.{fr,com,es,pl,be,ro}
SFR | sfr? | sfr.fr
Swisscom | swisscom bluewin | swisscom.{ch,com} bluewin.ch
Telstra | telstra bigpond | telstra.{com.au,com} bigpond.com
NTT Docomo | docomo | docomo.ne.jp nttdocomo.co.jp
SoftBank | softbank | softbank.jp
BIGLOBE | biglobe | biglobe.ne.jp
Amazon | amazon | amazon.{com,ca,de,fr,it,es,nl,se,pl,ie,in,sg,ae,sa,eg,cn,jp,at,jobs,science,co.uk,co.jp,co.za,com.au,com.br,com.mx,com.tr,com.be} aboutamazon.com primevideo.com amzn.{to,eu,asia,com} a.co
eBay | ebay | ebay.{com,ca,de,fr,it,es,nl,be,at,ch,ie,pl,ph,co.uk,com.au,com.sg,com.my,com.hk} ebayinc.com
Etsy | etsy? | etsy.com
Walmart | walmart | walmart.{com,ca,com.mx}
Costco | costco | costco.{com,ca,fr,es,co.uk,co.jp,co.kr,com.au,com.mx,com.tw}
AliExpress | aliexpress | aliexpress.{com,us,ru}
Alibaba | alibaba? | alibaba.com alibabagroup.com alibabacloud.com
Temu | temu? | temu.com
Shopee | shopee | shopee.{com,sg,ph,vn,tw,co.id,co.th,com.my,com.br}
Lazada | lazada | lazada.{com,sg,vn,co.id,co.th,com.my,com.ph}
Flipkart | flipkart | flipkart.com
Rakuten | rakuten | rakuten.{co.jp,com,fr,tv,ne.jp,com.tw} rakuten-card.co.jp rakuten-bank.co.jp rakuten-sec.co.jp
Mercari | mercari | mercari.com
Mercado Libre | mercadolibre mercadolivre | mercadolibre.{com,cl,com.ar,com.mx,com.co,com.pe,com.uy,com.ve} mercadolivre.com.br
Magalu | magalu? magazineluiza | magazineluiza.com.br magalu.com
Allegro | allegro? allegrolokalnie | allegro.{pl,cz,sk} allegrolokalnie.pl
OLX | olx | olx.{com,pl,ro,pt,ua,bg,in,kz,uz,ba,com.br,com.pk,co.id}
Vinted | vinted | vinted.{com,fr,de,it,es,nl,be,pl,cz,lt,pt,at,se,co.uk}
Leboncoin | leboncoin | leboncoin.fr
Kleinanzeigen | kleinanzeigen? | kleinanzeigen.de ebay-kleinanzeigen.de
Marktplaats | marktplaats | marktplaats.nl
Wallapop | wallapop | wallapop.com
Avito | avito? | avito.{ru,ma}
Netflix | netflix | netflix.{com,net} netflixtechblog.com
Spotify | spotify | spotify.{com,link} spoti.fi
Disney+ | disneyplus | disneyplus.com
Steam | steam? steamcommunity steampowered | steampowered.com steamcommunity.com
Roblox | roblox | roblox.com
Epic Games | epicgames fortnite | epicgames.com fortnite.com
PlayStation | playstation | playstation.{com,net}
Nintendo | nintendo | nintendo.{com,net,de,fr,es,it,co.jp,co.uk,com.au}
Garena | garena? | garena.com
bet365 | bet365 | bet365.{com,es,it,de,com.au}
Booking.com | booking? | booking.com
Airbnb | airbnb | airbnb.{com,ca,de,fr,it,es,nl,pt,pl,ie,ch,at,be,se,dk,jp,mx,co.uk,co.in,co.nz,com.au,com.br} abnb.me
Uber | uber? ubereats | uber.com ubereats.com
Ticketmaster | ticketmaster | ticketmaster.{com,ca,de,fr,it,es,nl,be,ie,at,ch,se,no,dk,fi,pl,cz,co.uk,co.nz,com.au,com.mx}
Norton | norton? | norton.com
McAfee | mcafee | mcafee.com
`;
