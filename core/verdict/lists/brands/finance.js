export const FINANCE_BRANDS = `
PayPal | paypal | paypal.{com,me,de,fr,it,es,nl,be,at,ch,pl,se,dk,no,pt,ie,ca,jp,cn,in,co.uk,co.il,com.au,com.br,com.mx,com.hk,com.sg} paypalobjects.com paypal-community.com paypal-corp.com
Venmo | venmo | venmo.com
Zelle | zelle? zellepay | zelle.com zellepay.com
Cash App | cashapp | cash.app
Stripe | stripe? | stripe.{com,dev}
Square | squareup | squareup.com square.{com,link}
SumUp | sumup | sumup.{com,de,fr,it,es,co.uk}
Wise | wise? transferwise | wise.com transferwise.com
Revolut | revolut | revolut.{com,me}
Klarna | klarna | klarna.{com,de,se}
Payoneer | payoneer | payoneer.com
Skrill | skrill | skrill.com
Western Union | westernunion | westernunion.com wu.com
MoneyGram | moneygram | moneygram.com
Visa | visa? | visa.{com,de,fr,it,es,ca,pl,co.uk,co.jp,co.in,com.au,com.br}
Mastercard | mastercard | mastercard.{com,us,de,fr,it,es,ca,pl,co.uk,co.jp,com.au,com.br}
American Express | americanexpress amex | americanexpress.{com,de,fr,it,ca,ch,co.uk,co.jp} amex.com aexp.com amextravel.com
JCB | jcb? myjcb | jcb.co.jp jcb.jp global.jcb
Interac | interac? | interac.ca
Alipay | alipay | alipay.com alipayplus.com alipayhk.com
PayPay | paypay | paypay.ne.jp paypay-card.co.jp paypay-bank.co.jp paypay-sec.co.jp
Paytm | paytm | paytm.{com,in,me} paytmbank.com
PhonePe | phonepe | phonepe.com
GCash | gcash | gcash.com
DANA | dana? | dana.id
Mercado Pago | mercadopago | mercadopago.{com,cl,com.ar,com.br,com.mx,com.co,com.pe,com.uy}
TWINT | twint | twint.ch
Vipps | vipps | vipps.no vippsmobilepay.com
MobilePay | mobilepay | mobilepay.{dk,fi}
Swish | swish? | swish.nu
Tikkie | tikkie | tikkie.me
Bizum | bizum | bizum.{com,es}
Satispay | satispay | satispay.com
Nexi | nexi? | nexi.{it,de} nexigroup.com
BankID | bankid | bankid.{com,no,cz}
MitID | mitid | mitid.dk
itsme | itsme? | itsme-id.com itsme.be
Chase | chase? chasebank jpmorgan | chase.{com,co.uk} jpmorgan.com jpmorganchase.com
Bank of America | bankofamerica bofa? | bankofamerica.com bofa.com
Wells Fargo | wellsfargo | wellsfargo.com wf.com wellsfargoadvisors.com
Citi | citi? citibank | citi.com citibank.{com,com.sg,com.hk,co.uk,ae,pl} citigroup.com
Capital One | capitalone | capitalone.{com,ca,co.uk}
U.S. Bank | usbank? | usbank.com
PNC | pnc? pncbank | pnc.com
Truist | truist | truist.com
TD Bank | tdbank tdcanadatrust | td.com tdbank.com tdcanadatrust.com
Citizens Bank | citizensbank? | citizensbank.com citizensbankonline.com
Navy Federal | navyfederal | navyfederal.org
USAA | usaa | usaa.com
Charles Schwab | schwab? | schwab.com
Fidelity | fidelity? | fidelity.{com,ca,co.uk}
Robinhood | robinhood? | robinhood.com
RBC | rbc? rbcroyalbank | rbcroyalbank.com rbc.com royalbank.com
Scotiabank | scotiabank | scotiabank.{com,com.mx,com.pe,cl}
BMO | bmo? | bmo.com
CIBC | cibc | cibc.com
Desjardins | desjardins? | desjardins.com
HSBC | hsbc | hsbc.{com,co.uk,com.hk,com.sg,com.au,com.mx,com.my,com.cn,co.in,ae,fr,de} hsbcnet.com
Barclays | barclays barclaycard | barclays.{co.uk,com,de} barclaycard.co.uk barclaycardus.com
Lloyds Bank | lloyds? lloydsbank | lloydsbank.{com,co.uk} lloydsbankinggroup.com
NatWest | natwest | natwest.com natwestgroup.com
Halifax | halifax? | halifax.co.uk halifax-online.co.uk
Nationwide | nationwide? | nationwide.{co.uk,com}
Monzo | monzo | monzo.{com,me}
Santander | santander? bancosantander | santander.{com,co.uk,de,pl,pt,cl,com.br,com.mx,com.ar} bancosantander.es santanderbank.com
BBVA | bbva | bbva.{com,es,mx,pe,it,com.ar,com.co}
CaixaBank | caixabank | caixabank.{es,com,cat}
Bankinter | bankinter | bankinter.{com,pt}
Banco Sabadell | sabadell? bancsabadell | bancsabadell.com bancosabadell.com
ING | ing? ingdirect ingbank | ing.{com,nl,be,de,es,it,pl,ro,lu,com.au,com.tr} ingbank.pl
Rabobank | rabobank rabo? | rabobank.{nl,com}
ABN AMRO | abnamro | abnamro.{nl,com}
bunq | bunq | bunq.{com,me}
ICS | icscards | icscards.nl
Belfius | belfius | belfius.be
Sparkasse | sparkasse? | sparkasse.{de,at,it}
Volksbank | volksbank? vrbank? | vr.de volksbank.{de,at,it}
Deutsche Bank | deutschebank | deutsche-bank.{de,es,it} db.com deutschebank.be
Commerzbank | commerzbank | commerzbank.{de,com}
comdirect | comdirect | comdirect.de
Postbank | postbank | postbank.{de,bg}
DKB | dkb? | dkb.de
Trade Republic | traderepublic | traderepublic.com
Raiffeisen | raiffeisen? | raiffeisen.{at,ch,it,ro,hu,ru,ua}
BAWAG | bawag | bawag.{at,com}
UBS | ubs? | ubs.com
PostFinance | postfinance | postfinance.ch
BNP Paribas | bnpparibas bnp? | bnpparibas.{com,fr,net,pl} mabanque.bnpparibas bnpparibasfortis.be
Crédit Agricole | creditagricole | credit-agricole.{fr,com,it,pl}
Société Générale | societegenerale | societegenerale.{com,fr} sg.fr
Crédit Mutuel | creditmutuel | creditmutuel.{fr,com}
La Banque Postale | banquepostale | labanquepostale.{fr,com}
Caisse d’Épargne | caisseepargne | caisse-epargne.fr
BoursoBank | boursobank boursorama | boursobank.com boursorama.com
Intesa Sanpaolo | intesasanpaolo intesa? | intesasanpaolo.com
UniCredit | unicredit | unicredit.{it,ro} unicreditgroup.eu unicreditbank.{cz,sk,hu}
Nordea | nordea | nordea.{com,fi,se,dk,no}
Swedbank | swedbank | swedbank.{se,com,ee,lv,lt}
Danske Bank | danskebank | danskebank.{com,dk,fi,se,no,co.uk}
PKO Bank Polski | pkobp ipko? | pkobp.pl ipko.pl
Sberbank | sberbank | sberbank.{ru,com} sber.ru
Ziraat Bankası | ziraatbank | ziraatbank.com.tr
Emirates NBD | emiratesnbd | emiratesnbd.com
Al Rajhi Bank | alrajhibank | alrajhibank.com.sa
Absa | absa? | absa.{co.za,africa}
Capitec | capitec | capitecbank.co.za
Itaú | itau | itau.{com.br,cl,co,com.uy,com.py}
Bradesco | bradesco | bradesco.com.br banco.bradesco bradescoseguros.com.br
Nubank | nubank | nubank.com.br
Caixa | caixa? | caixa.gov.br
Banco do Brasil | bancodobrasil | bb.com.br
Bancolombia | bancolombia | bancolombia.com grupobancolombia.com
Davivienda | davivienda | davivienda.com
Banorte | banorte | banorte.com
Interbank | interbank | interbank.pe
BancoEstado | bancoestado | bancoestado.cl
CommBank | commbank | commbank.com.au
Westpac | westpac | westpac.{com.au,co.nz}
ANZ | anz? | anz.{com,com.au,co.nz}
NAB | nab? | nab.com.au
DBS | dbs? | dbs.{com,com.sg}
OCBC | ocbc | ocbc.com
Maybank | maybank | maybank.com maybank2u.com.my
HDFC Bank | hdfc hdfcbank | hdfcbank.com hdfc.com
ICICI Bank | icici icicibank | icicibank.com
State Bank of India | onlinesbi | sbi.co.in onlinesbi.sbi
SBI Securities | sbisec sbi? | sbisec.co.jp netbk.co.jp
SMBC | smbc vpass | smbc.co.jp smbc-card.com vpass.ne.jp smbcnikko.co.jp smbcgroup.com
MUFG | mufg | mufg.jp
Mizuho | mizuho? mizuhobank | mizuhobank.co.jp mizuhogroup.com
Resona | resona? resonabank | resonabank.co.jp
JA Bank | jabank | jabank.{org,jp}
Saison Card | saison? saisoncard | saisoncard.co.jp
AEON Card | aeon? aeoncard | aeon.{co.jp,com,info} aeonbank.co.jp
EPOS Card | eposcard | eposcard.co.jp
Orico | orico | orico.co.jp
Nomura | nomura? | nomura.{co.jp,com}
Monex | monex | monex.{co.jp,com}
Daiwa Securities | daiwa? | daiwa.{jp,co.jp}
Coinbase | coinbase | coinbase.com
Binance | binance | binance.{com,us,org}
Kraken | kraken? | kraken.com
Gemini | gemini? | gemini.com
KuCoin | kucoin | kucoin.com
Bybit | bybit | bybit.{com,eu}
OKX | okx | okx.com
Bitget | bitget | bitget.com
Bitfinex | bitfinex | bitfinex.com
Bitpanda | bitpanda | bitpanda.com
Bitvavo | bitvavo | bitvavo.com
bitFlyer | bitflyer | bitflyer.com
BitMart | bitmart | bitmart.com
Uphold | uphold? | uphold.com
MetaMask | metamask | metamask.io
Trust Wallet | trustwallet | trustwallet.com
Ledger | ledger? ledgerlive | ledger.com
Trezor | trezor | trezor.io
Exodus | exodus? | exodus.com
Phantom | phantom? | phantom.{com,app}
imToken | imtoken | token.im
TokenPocket | tokenpocket | tokenpocket.pro
WalletConnect | walletconnect | walletconnect.{com,network,org}
OpenSea | opensea | opensea.io
Uniswap | uniswap | uniswap.org
PancakeSwap | pancakeswap | pancakeswap.finance
MyEtherWallet | myetherwallet | myetherwallet.com
`;
