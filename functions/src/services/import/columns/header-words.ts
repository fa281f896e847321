import type { ImportField } from '@domain/schemas/import';

/**
 * What columns are called in English, German, Spanish, French and Italian, one language a line.
 * Case, accents, numbers, word order and the words of `FILLER_WORDS` do not matter.
 */
export const HEADER_NAMES: Record<ImportField, string[]> = {
  name: [
    'name, full name, fullname, display name, contact, contact name, contact person, person, client, customer, lead',
    'kontakt, kunde, kundenname, ansprechpartner, ansprechpartnerin, kontaktperson, bauherr, vollständiger name, vor- und nachname',
    'nombre, nombre completo, nombre y apellidos, contacto, persona de contacto, cliente',
    'nom, nom complet, nom et prénom, interlocuteur',
    'nome, nome completo, nome e cognome, nominativo, contatto, referente',
  ],
  firstName: ['first name, firstname, first, given name, forename', 'vorname', 'nombres', 'prénom'],
  middleName: [
    'middle name, additional name',
    'weitere vornamen, zweiter vorname',
    'segundo nombre',
    'deuxième prénom',
    'secondo nome',
  ],
  lastName: [
    'last name, lastname, last, family name, surname',
    'nachname, familienname',
    'apellido, apellidos, primer apellido, segundo apellido',
    'nom de famille',
    'cognome',
  ],
  company: [
    'company, company name, organization, organization name, organisation, organisation name, org, business, business name, account, account name, firm, practice, studio, employer',
    'firma, firmenname, unternehmen, unternehmensname, büro',
    'empresa, nombre de la empresa, compañía, organización, razón social',
    "société, nom de la société, entreprise, nom de l'entreprise, raison sociale",
    'azienda, nome azienda, società, ditta, organizzazione, ragione sociale',
  ],
  email: [
    'email, emails, mail, emailaddress',
    'emailadresse, mailadresse',
    'correo, correo electrónico',
    'courriel, mél, adresse de messagerie, adresse électronique',
    'posta elettronica',
  ],
  phone: [
    'phone, phones, phonenumber, telephone, tel, mobile, mobile phone, cell, cell phone, cellphone, contact number, contact no, company phone, whatsapp',
    'telefon, telefonnummer, rufnummer, festnetz, handy, handynummer, mobil, telefon mobil, mobiltelefon, mobilnummer, haupttelefon',
    'teléfono, tfno, tlf, telf, móvil, teléfono móvil, celular',
    'portable, téléphone portable, téléphone mobile, tél mobile, tél portable, téléphone fixe',
    'cellulare, telefono cellulare, recapito telefonico, ufficio, abitazione',
  ],
  address: [
    'address, address line, formatted, full address, postal address, company address, organization address, project address, site address',
    'adresse, anschrift',
    'dirección, domicilio',
    'adresse postale',
    'indirizzo',
  ],
  street: ['street', 'straße, str, hausnummer, straße und hausnummer', 'calle', 'rue', 'via'],
  city: [
    'city, town, town city',
    'ort, stadt, wohnort, plz ort',
    'ciudad, localidad, población',
    'ville',
    'città, comune, località',
  ],
  region: [
    'state, region, state region, province, state province, county',
    'bundesland, kanton',
    'provincia, provincia o estado',
    'dép région',
    'regione',
  ],
  postcode: [
    'postcode, post code, postal code, zip, zip code, zipcode, zip postal code',
    'plz, postleitzahl',
    'código postal, cp',
    'cap, codice postale',
  ],
  country: [
    'country, country region',
    'land, land region',
    'país, país o región',
    'pays, pays région',
    'paese, nazione',
  ],
  notes: [
    'notes, note, comments, comment, remarks, description, message',
    'notizen, notiz, bemerkung, bemerkungen, anmerkungen, kommentar',
    'notas, observaciones, comentarios',
    'remarques, commentaire, commentaires',
    'commenti, annotazioni',
  ],
  detail: [
    'job title, organization title, position, role, website, website url, web page, web',
    'beruf, webseite',
    'cargo, puesto, sitio web, página web',
    'fonction, poste, profession, site web',
    'ruolo, posizione, sito web',
  ],
  source: [
    'source, original source, original traffic source, channel, referred by',
    'quelle, herkunft',
    'origen, fuente',
    'origine, provenance',
    'fonte, provenienza',
  ],
  status: [
    'status, stage, pipeline stage, phase',
    'stufe',
    'estado, etapa, fase',
    'statut, état, étape',
    'stato',
  ],
  created: [
    'created, create date, created date, created on, created at, date, date added, enquiry date',
    'datum, erstellt, erstellt am, erstellungsdatum',
    'fecha, fecha de creación',
    'date de création, créé le',
    'data, data di creazione',
  ],
  title: [
    'title, deal, deal name, opportunity, opportunity name, project, project name, subject',
    'titel, projekt, projektname, auftrag, bezeichnung',
    'título, proyecto, negocio, nombre del negocio, oportunidad',
    'titre, projet, affaire, nom de la transaction',
    'titolo, progetto, trattativa, nome trattativa',
  ],
  value: [
    'value, amount, fee, budget, price, total',
    'wert, betrag, honorar, summe, auftragswert',
    'valor, importe, monto, cantidad, honorarios',
    'valeur, montant, honoraires',
    'valore, importo',
  ],
  currency: ['currency, currency of value', 'währung', 'moneda, divisa', 'devise', 'valuta'],
  expectedClose: [
    'expected close, expected close date, close date, closing date, close',
    'abschluss, abschlussdatum, voraussichtliches abschlussdatum',
    'cierre, fecha de cierre, fecha prevista de cierre',
    'date de clôture, date de clôture prévue, date de fermeture, échéance',
    'chiusura, data di chiusura, data di chiusura prevista',
  ],
};

export const FILLER_WORDS = 'of and und de del la le l d du et y o e di della dell';

export const HOME_WORDS = 'home personal private privat particular casa domicile abitazione ab';
export const WORK_WORDS =
  'work business office geschäftlich büro arbeit trabajo bureau travail professionnel lavoro ufficio uff';
export const OTHER_WORDS = 'other weitere weiterer weiteres otro otra autre altro altra';
export const NUMBER_WORDS = 'number no nr nummer número';

/** Words that narrow a header without changing what it holds. Each line is dropped in turn. */
export const QUALIFIER_WORDS = [
  'deal lead opportunity associated negocio transaction trattativa eur gbp usd chf',
  `${HOME_WORDS} ${WORK_WORDS} ${OTHER_WORDS} primary main secondary alternate additional principal principale mailing billing`,
  `${NUMBER_WORDS} value person contact client customer kontakt kunde contacto cliente persona personne contatto`,
  'address addresses adresse dirección indirizzo',
];
