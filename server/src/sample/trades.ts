import type { Industry, Qualification } from '@nahstelle/contract';

/** `duties` finish the sentence "Du wirst …", separated by semicolons. `pay` is a skilled worker's, in euros a month. */
export type Occupation = [apprentice: string, skilled: string, needs: Qualification, pay: number, duties: string];

export interface Trade {
  industry: Industry;
  /** A company's name, with `*` for the owner's. */
  name: string;
  about: string;
  occupations: Occupation[];
}

// prettier-ignore
export const joinery: Trade = {
  industry: 'crafts', name: 'Tischlerei * GmbH', about: 'Wir bauen Möbel, Treppen und Ladeneinrichtungen nach Maß.',
  occupations: [
    ['Tischler/in', 'Tischlergeselle/-gesellin', 'Hauptschule', 2900, 'Möbel und Einbauten aus Massivholz fertigen;CNC-Maschinen einrichten und bedienen;beim Kunden aufmessen und montieren'],
    ['Kaufmann/-frau für Büromanagement', 'Bürokraft Auftragsabwicklung', 'Realschule', 2800, 'Angebote und Rechnungen schreiben;Termine mit Kunden und Lieferanten abstimmen;Material bestellen'],
    ['Holzmechaniker/in', 'CNC-Fachkraft Holz', 'Hauptschule', 3100, 'Platten zuschneiden und bekanten;Maschinen rüsten und warten;die Qualität fertiger Teile prüfen'],
  ],
};

// prettier-ignore
export const trades: Trade[] = [
  joinery,
  { industry: 'crafts', name: 'Bäckerei *', about: 'Bei uns wird jeden Morgen frisch gebacken, mit eigenem Sauerteig.', occupations: [
    ['Bäcker/in', 'Bäcker/in', 'Hauptschule', 2600, 'Teige ansetzen und aufarbeiten;Brot, Brötchen und Feingebäck backen;neue Rezepte ausprobieren'],
    ['Konditor/in', 'Konditor/in', 'Hauptschule', 2600, 'Torten und Pralinen herstellen;Bestellungen für Feste gestalten;Zutaten auswählen und lagern'],
    ['Fachverkäufer/in im Lebensmittelhandwerk', 'Verkäufer/in Bäckerei', 'none', 2400, 'Kunden beraten und bedienen;Snacks und Kaffee zubereiten;die Theke gestalten'] ] },
  { industry: 'crafts', name: 'Elektro * GmbH', about: 'Wir installieren Strom, Licht und Netzwerke in Wohnhäusern und Betrieben.', occupations: [
    ['Elektroniker/in für Energie- und Gebäudetechnik', 'Elektroinstallateur/in', 'Realschule', 3300, 'Leitungen verlegen und Verteiler verdrahten;Wallboxen und Smart-Home-Technik einrichten;Anlagen prüfen und Fehler finden'],
    ['Informationselektroniker/in', 'Servicetechniker/in Sicherheitstechnik', 'Realschule', 3400, 'Netzwerke und Sprechanlagen aufbauen;Brandmelder warten;Kunden in neue Technik einweisen'] ] },
  { industry: 'crafts', name: '* Haustechnik', about: 'Bäder, Heizungen und Wärmepumpen sind unser Handwerk.', occupations: [
    ['Anlagenmechaniker/in SHK', 'Kundendienstmonteur/in SHK', 'Hauptschule', 3300, 'Wärmepumpen und Heizungen einbauen;Bäder modernisieren;Anlagen warten und Störungen beheben'],
    ['Mechatroniker/in für Kältetechnik', 'Kältetechniker/in', 'Realschule', 3600, 'Klimaanlagen montieren;Regelungen einstellen;Kältekreisläufe auf Dichtheit prüfen'] ] },
  { industry: 'construction', name: '* Bau GmbH & Co. KG', about: 'Wir bauen und sanieren Wohnhäuser, Schulen und Kitas in der Region.', occupations: [
    ['Maurer/in', 'Maurer/in', 'none', 3400, 'Wände mauern und Decken betonieren;Baupläne lesen;Baustellen einrichten und sichern'],
    ['Dachdecker/in', 'Dachdecker/in', 'Hauptschule', 3300, 'Dächer decken und abdichten;Dämmungen und Dachfenster einbauen;Solarmodule befestigen'],
    ['Bauzeichner/in', 'Bauzeichner/in Hochbau', 'Realschule', 3200, 'Pläne am Computer zeichnen;Mengen berechnen;Aufmaße auf der Baustelle nehmen'] ] },
  { industry: 'manufacturing', name: '* Maschinenbau AG', about: 'Unsere Verpackungsmaschinen laufen in über dreißig Ländern.', occupations: [
    ['Industriemechaniker/in', 'Industriemechaniker/in Instandhaltung', 'Realschule', 3700, 'Baugruppen montieren;Maschinen in Betrieb nehmen;Störungen finden und beheben'],
    ['Zerspanungsmechaniker/in', 'CNC-Fräser/in', 'Hauptschule', 3600, 'Präzisionsteile drehen und fräsen;CNC-Programme schreiben;Maße prüfen'],
    ['Industriekaufmann/-frau', 'Sachbearbeiter/in Einkauf', 'Abitur', 3800, 'Angebote vergleichen;Aufträge durch die Fertigung begleiten;Kosten auswerten'] ] },
  { industry: 'automotive', name: 'Autohaus *', about: 'Wir verkaufen und reparieren Autos aller Marken, auch elektrische.', occupations: [
    ['Kfz-Mechatroniker/in', 'Kfz-Mechatroniker/in Hochvolt', 'Hauptschule', 3200, 'Fahrzeuge warten und reparieren;Fehler mit dem Diagnosegerät suchen;Zubehör nachrüsten'],
    ['Automobilkaufmann/-frau', 'Serviceberater/in', 'Realschule', 3300, 'Kunden empfangen und beraten;Werkstattaufträge anlegen;Ersatzteile bestellen'] ] },
  { industry: 'it', name: '* Software GmbH', about: 'Wir entwickeln Software, mit der Handwerksbetriebe ihre Aufträge planen.', occupations: [
    ['Fachinformatiker/in Anwendungsentwicklung', 'Softwareentwickler/in', 'Realschule', 4800, 'Apps und Webanwendungen programmieren;Tests schreiben;mit Kunden neue Funktionen planen'],
    ['Fachinformatiker/in Systemintegration', 'Systemadministrator/in', 'Realschule', 4200, 'Server und Netzwerke einrichten;Daten sichern;Kolleginnen und Kollegen bei IT-Fragen helfen'] ] },
  { industry: 'energy', name: '* Energie GmbH', about: 'Wir planen Solaranlagen und betreiben Wärmenetze.', occupations: [
    ['Elektroniker/in für Betriebstechnik', 'Netzmonteur/in Strom', 'Realschule', 3900, 'Schaltanlagen aufbauen;Solaranlagen ans Netz bringen;Messungen auswerten'],
    ['Umwelttechnologe/-technologin', 'Fachkraft für Wasserversorgung', 'Realschule', 3500, 'Wasserproben untersuchen;Pumpen und Filter überwachen;Rohrnetze instand halten'] ] },
  { industry: 'logistics', name: 'Spedition * KG', about: 'Wir lagern Waren und bringen sie pünktlich an ihr Ziel.', occupations: [
    ['Fachkraft für Lagerlogistik', 'Lagerist/in', 'Hauptschule', 2700, 'Waren annehmen und einlagern;Sendungen zusammenstellen;Gabelstapler fahren'],
    ['Berufskraftfahrer/in', 'Lkw-Fahrer/in im Nahverkehr', 'none', 2900, 'Touren in der Region fahren;Ladung sichern;dein Fahrzeug prüfen und pflegen'],
    ['Kaufmann/-frau für Spedition und Logistik', 'Disponent/in', 'Realschule', 3300, 'Touren planen;Frachtpreise berechnen;Zollpapiere vorbereiten'] ] },
  { industry: 'retail', name: 'Frischemarkt *', about: 'Unser Supermarkt führt vieles von Höfen aus der Umgebung.', occupations: [
    ['Kaufmann/-frau im Einzelhandel', 'Stellvertretende Marktleitung', 'Hauptschule', 3000, 'Kunden beraten;Ware bestellen und präsentieren;Aktionen planen'],
    ['Verkäufer/in', 'Verkäufer/in Obst und Gemüse', 'none', 2400, 'Regale auffüllen;die Frische prüfen;an der Kasse arbeiten'] ] },
  { industry: 'hospitality', name: 'Hotel *', about: 'Wir sind ein familiengeführtes Hotel mit Restaurant und Tagungsräumen.', occupations: [
    ['Koch/Köchin', 'Koch/Köchin', 'Hauptschule', 2800, 'frisch und saisonal kochen;Menüs planen;Waren einkaufen und lagern'],
    ['Hotelfachmann/-frau', 'Mitarbeiter/in Rezeption', 'Realschule', 2600, 'Gäste empfangen;Buchungen bearbeiten;Tagungen und Feiern vorbereiten'] ] },
  { industry: 'health', name: 'Pflegezentrum * gGmbH', about: 'Wir pflegen und begleiten ältere Menschen, bei uns im Haus und daheim.', occupations: [
    ['Pflegefachmann/-frau', 'Pflegefachkraft', 'Realschule', 3800, 'Menschen pflegen und beraten;Medikamente geben und Wunden versorgen;die Pflege planen und dokumentieren'],
    ['Hauswirtschafter/in', 'Hauswirtschaftskraft', 'none', 2500, 'Mahlzeiten zubereiten;Wohnbereiche in Ordnung halten;Feste mitgestalten'] ] },
  { industry: 'health', name: 'Praxiszentrum Dr. *', about: 'Hausärzte und Zahnärzte arbeiten bei uns unter einem Dach.', occupations: [
    ['Medizinische/r Fachangestellte/r', 'Medizinische/r Fachangestellte/r', 'Realschule', 2900, 'Patienten empfangen;Blut abnehmen und EKGs schreiben;Termine organisieren'],
    ['Zahnmedizinische/r Fachangestellte/r', 'Prophylaxeassistent/in', 'Hauptschule', 2900, 'bei Behandlungen assistieren;Röntgenbilder aufnehmen;Instrumente aufbereiten'] ] },
  { industry: 'social', name: 'Kinderhaus * e. V.', about: 'In unseren Kitas und Wohngruppen wachsen Kinder mit und ohne Behinderung gemeinsam auf.', occupations: [
    ['Erzieher/in (praxisintegriert)', 'Erzieher/in', 'Realschule', 3600, 'Kinder durch den Tag begleiten;Projekte und Ausflüge planen;mit Eltern sprechen'],
    ['Heilerziehungspfleger/in', 'Heilerziehungspfleger/in', 'Realschule', 3600, 'Menschen im Alltag unterstützen;Förderpläne schreiben;Freizeit gestalten'] ] },
  { industry: 'finance', name: '* & Partner Steuerberatung', about: 'Wir beraten Betriebe und Familien in allen Steuerfragen.', occupations: [
    ['Steuerfachangestellte/r', 'Steuerfachangestellte/r', 'Abitur', 3500, 'Steuererklärungen vorbereiten;Bescheide prüfen;Mandanten betreuen'],
    ['Kaufmann/-frau für Büromanagement', 'Lohnbuchhalter/in', 'Realschule', 3500, 'Löhne abrechnen;Belege buchen;Fristen im Blick behalten'] ] },
  { industry: 'office', name: '* Hausverwaltung GmbH', about: 'Wir verwalten rund zweitausend Wohnungen.', occupations: [
    ['Immobilienkaufmann/-frau', 'Objektbetreuer/in', 'Abitur', 3600, 'Wohnungen zeigen und übergeben;Nebenkosten abrechnen;Handwerker beauftragen'],
    ['Kaufmann/-frau für Dialogmarketing', 'Mitarbeiter/in Kundenservice', 'Realschule', 2700, 'Anfragen am Telefon beantworten;Anliegen weiterverfolgen;Schreiben verfassen'] ] },
  { industry: 'media', name: 'Studio *', about: 'Wir gestalten Marken, Websites und Veranstaltungen.', occupations: [
    ['Mediengestalter/in Digital und Print', 'Grafikdesigner/in', 'Realschule', 3100, 'Layouts und Logos entwerfen;Bilder bearbeiten;Druckdaten vorbereiten'],
    ['Fachkraft für Veranstaltungstechnik', 'Veranstaltungstechniker/in', 'Realschule', 3000, 'Bühnen aufbauen;Licht und Ton steuern;Technik warten'] ] },
  { industry: 'public', name: 'Zweckverband *', about: 'Wir kümmern uns für mehrere Gemeinden um Straßen, Bäder und Bürgerdienste.', occupations: [
    ['Verwaltungsfachangestellte/r', 'Sachbearbeiter/in Bürgerbüro', 'Realschule', 3400, 'Bürgerinnen und Bürger beraten;Anträge prüfen;Bescheide schreiben'],
    ['Straßenwärter/in', 'Straßenwärter/in', 'Hauptschule', 3100, 'Straßen kontrollieren und ausbessern;Schilder aufstellen;im Winter räumen und streuen'] ] },
  { industry: 'agriculture', name: 'Gärtnerei *', about: 'Wir ziehen Stauden und legen Gärten an.', occupations: [
    ['Gärtner/in im Garten- und Landschaftsbau', 'Landschaftsgärtner/in', 'Hauptschule', 3000, 'Gärten anlegen und pflegen;Wege pflastern;Bäume pflanzen und schneiden'],
    ['Florist/in', 'Florist/in', 'Hauptschule', 2400, 'Sträuße und Kränze binden;Pflanzen versorgen;Kunden beraten'] ] },
  { industry: 'science', name: 'Labor * GmbH', about: 'Wir untersuchen Lebensmittel, Wasser und Böden.', occupations: [
    ['Chemielaborant/in', 'Chemielaborant/in Analytik', 'Realschule', 3700, 'Proben aufbereiten;Messgeräte bedienen;Ergebnisse auswerten'],
    ['Biologielaborant/in', 'Laborant/in Mikrobiologie', 'Abitur', 3600, 'Kulturen ansetzen;Keime bestimmen;Versuche protokollieren'] ] },
  { industry: 'other', name: '* Gebäudeservice', about: 'Wir reinigen und bewachen Büros, Schulen und Kliniken.', occupations: [
    ['Gebäudereiniger/in', 'Objektleiter/in Reinigung', 'none', 2800, 'Glas und Fassaden reinigen;Böden pflegen;Einsätze planen'],
    ['Fachkraft für Schutz und Sicherheit', 'Sicherheitsmitarbeiter/in', 'Hauptschule', 2700, 'Gebäude kontrollieren;Besucher empfangen;bei Alarm richtig handeln'] ] },
];
