import { parseList } from './parseList.js';

/** Words that ask for a sign-in or claim that an account needs attention. */
export const ACCOUNT_WORDS = parseList(`
login logon signin signon auth authentication verify verification verified verif validate validation confirm
confirmation secure security account accounts password unlock locked suspended recover recovery restore
reactivate activate activation update billing invoice refund wallet webmail mailbox helpdesk alert alerts
notice notification appeal violation kyc otp mfa sso identity konto anmelden anmeldung sicherheit verifizierung
aktualisierung bestaetigung compte connexion securite securise remboursement renouvellement cuenta acceso
seguridad verificar verificacion actualizar reembolso acesso seguranca atualizar regularizar accesso
sicurezza verifica rimborso aggiorna inloggen verificatie beveiliging logowanie weryfikacja reset
`);

/** What a fake bill is for. */
export const CHARGE_WORDS = parseList(`
park parking carpark meter meters toll tolls tollway tollroad turnpike fine fines penalty penalties citation
citations violation violations pcn parcel parcels package packages redelivery redeliver delivery shipment
postage customs parken parkschein parkplatz maut vignette bussgeld strafzettel paket zoll stationnement peage
amende amendes colis livraison douane aparcamiento estacionamiento parquimetro peaje multa multas paquete
aduana estacionamento pedagio portagem portagens encomenda parcheggio sosta pedaggio multe pacco parkeren
parkeer boete pakket parkering parkowanie mandat paczka
`);

export const PAYING_WORDS = parseList(`
pay pays paying payment payments paid unpaid prepay repay repayment epay fee fees bill bills billing invoice checkout settle
overdue zahlen bezahlen zahlung bezahlung gebuehr gebuhr payer paiement reglement regler frais pago pagos pagar
paga pague pagamento pagamenti pagare betalen betaal betaling betala betalning oplata platnosc zaplac
`);

/** A name with one word from each of these reads as an official demand, though it never says "pay". */
export const ROAD_WORDS = parseList('parking toll tolls traffic dmv amende amendes multa multas');
export const DEMAND_WORDS = parseList('fine fines penalty ticket violation citation notice charge gov gouv');

/** Ordinary by themselves, but typical of an imitation when next to a brand. */
export const COMPANION_WORDS = parseList(`
support help service services servicio customer client cliente clientes kunden online official portal access
app web mail email id bank banking card cards track tracking trace suivi reschedule claim claims reward rewards
bonus gift gifts prize promo airdrop connect sync tax rebate gov gouv gob com www http https user manage
`);
