import type { Page } from '@playwright/test';
import { PASSWORD, PDF } from '../server/src/testing/people';
import { expect, german, test } from './support/fixtures';
import { button, field, fillIn, pickFile, sendDialog, shown } from './support/controls';
import { inspect } from './support/inspect';
import { sheetReady } from './support/map';

const TITLE = 'Ausbildung Tischler/in';
const COMPANY = 'Tischlerei Mustermeister';

async function signUp(page: Page, name: string, email: string) {
  await fillIn(page, { 'Vor- und Nachname': name, 'E-Mail': email, Passwort: PASSWORD });
  await button(page, 'Konto erstellen').click();
}

test('a craftsman on a phone: from two empty accounts to a posting, an application and a hire', async ({ open }) => {
  const martin = await open('/', german);
  const lena = await open('/', german);

  await test.step('he signs up, creates his company and publishes', async () => {
    await expect(shown(martin, 'Ein Profil genügt')).toBeVisible();
    await inspect(martin, 'welcome');
    await button(martin, 'Für Unternehmen: Stelle ausschreiben').click();
    await signUp(martin, 'Martin Mustermeister', 'martin@example.org');
    await fillIn(martin, { 'Name des Unternehmens': COMPANY, 'Ihre Funktion (optional)': 'Inhaber' });
    await button(martin, 'Unternehmen anlegen').click();
    await expect(shown(martin, 'Bitte eine der Möglichkeiten wählen.')).toBeInViewport();
    await inspect(martin, 'new-company');
    await martin.getByRole('radio', { name: 'Handwerk' }).click();
    await button(martin, 'Unternehmen anlegen').click();

    await button(martin, 'Neue Stelle').click();
    await fillIn(martin, {
      Titel: TITLE,
      Beschreibung: 'Du baust mit uns Möbel.',
      'Adresse des Arbeitsorts': 'Venloer Str. 12a, 50672 Köln',
      'Gehalt von': '1.100 €',
    });
    await button(martin, 'Veröffentlichen').click();
    await expect(shown(martin, 'Auf der Karte, nimmt Bewerbungen an.')).toBeVisible();
  });

  await test.step('she signs up and finds it on the map', async () => {
    await button(lena, 'Konto erstellen').click();
    await signUp(lena, 'Lena Beispiel', 'lena@example.org');
    await expect(shown(lena, 'Hallo, Lena')).toBeVisible();
    await lena.getByRole('tab', { name: 'Karte' }).click();
    await field(lena, 'Postleitzahl oder Ort').fill('50667');
    await field(lena, 'Postleitzahl oder Ort').press('Enter');
    await button(lena, `${COMPANY}, 1 Stelle`).click();
    await expect(shown(lena, '1 passende Stelle hier')).toBeVisible();
    await sheetReady(lena);
    await shown(lena, TITLE).last().click();
    await expect(shown(lena, 'Martin Mustermeister')).toBeVisible();
    await expect(shown(lena, 'ab 1.100 €')).toBeVisible();
    await button(lena, `Unternehmen: ${COMPANY}`).click();
    await expect(shown(lena, '1 offene Stelle')).toBeVisible();
    await button(lena, 'Zurück').click();
  });

  await test.step('she completes her profile and applies', async () => {
    await button(lena, 'Bewerben').click();
    await button(lena, 'Namen eintragen').click();
    await sendDialog(lena, 'Speichern', { Postleitzahl: '50667' });
    await pickFile(lena, 'PDF wählen', { name: 'Lebenslauf.pdf', mimeType: 'application/pdf', buffer: PDF });
    await expect(shown(lena, 'Lebenslauf fehlt')).toBeHidden();
    await button(lena, 'Schule eintragen').click();
    await sendDialog(lena, 'Speichern', { 'Schule oder Hochschule': 'Muster-Realschule', Von: '8/2020' });
    await button(lena, 'Weiter').click();
    await lena.getByRole('textbox').fill('Ich arbeite gern mit Holz.');
    await button(lena, 'Weiter').click();
    await button(lena, 'Weiter').click();
    await button(lena, 'Bewerbung senden').click();
    await expect(lena).toHaveURL(/\/applications\/./);
  });

  await test.step('he moves it on, and her timeline follows without a refresh', async () => {
    await button(martin, 'Bewerbungen').click();
    await martin.getByRole('main').getByRole('button', { name: 'Lena Beispiel' }).click();
    await expect(shown(martin, 'Ich arbeite gern mit Holz.')).toBeVisible();
    const inTimeline = (text: string) => expect(shown(lena.getByRole('main'), text).first()).toBeVisible();
    await button(martin, 'Prüfung beginnen').click();
    await inTimeline('Prüfung begonnen');

    await button(martin, 'Einladen').click();
    await sendDialog(martin, 'Einladung senden');
    await button(lena, 'Termin bestätigen').click();
    await expect(shown(martin, 'Das Gespräch mit Lena Beispiel ist bestätigt.')).toBeVisible();

    await button(martin, 'Angebot machen').click();
    await sendDialog(martin, 'Angebot senden');
    await inTimeline('Angebot gemacht');
    await button(lena, 'Angebot annehmen').click();
    await sendDialog(lena, 'Annehmen');

    await button(martin, 'Einstellen').click();
    await sendDialog(martin, 'Einstellung bestätigen');
    await inTimeline('Einstellung bestätigt');
  });
});
