import { newRecruiter, PASSWORD, PDF, publish } from '../server/src/testing/people';
import { expect, german, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { sheetReady } from './support/map';
import { button, dialog, openTab, part, press, text } from './support/controls';
import { dayIn, invite } from './support/interviews';

test('a school leaver on a narrow phone gets from first launch to an accepted offer', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  await publish(recruiter);
  const page = await open('/', { ...german, viewport: { width: 360, height: 740 } });
  const fill = (name: string, value: string) =>
    page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(value);
  const upload = async (name: string) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'PDF wählen')]);
    await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: PDF });
  };
  const status = part(page, 'status');

  await test.step('finds a posting and signs up', async () => {
    await press(page, 'Auf der Karte umsehen');
    await fill('Postleitzahl oder Ort', '50667');
    await press(page, 'Dort suchen');
    await sheetReady(page);
    await press(page, /^Ausbildung Tischler/);
    await press(page, 'Bewerben');
    await page.getByRole('tab', { name: 'Ich bin neu hier' }).click();
    await fill('Vor- und Nachname', 'Deniz Beispiel');
    await fill('E-Mail', 'deniz@example.org');
    await fill('Passwort', PASSWORD);
    await press(page, 'Konto erstellen');
  });

  await test.step('adds what is missing and applies', async () => {
    await expect(text(page, 'Lebenslauf fehlt')).toBeVisible();
    await inspect(page, 'apply-profile');
    await press(page, 'Namen eintragen');
    await expect(page.getByLabel('Vorname')).toHaveValue('Deniz');
    await press(page, 'Speichern');
    await expect(dialog(page)).toBeHidden();
    await upload('Lebenslauf.pdf');
    await expect(text(page, 'Lebenslauf.pdf')).toBeVisible();
    await press(page, 'Schule eintragen');
    await fill('Schule oder Hochschule', 'Muster-Gesamtschule');
    await fill('Von', '08/2020');
    await press(page, 'Speichern');
    await press(page, 'Weiter');
    await press(page, 'Entwurf erstellen');
    await expect(page.getByRole('textbox', { name: 'Anschreiben' })).toHaveValue(/Muster-Gesamtschule/);
    await inspect(page, 'apply-letter');
    await press(page, 'Weiter');
    await expect(page.getByRole('checkbox', { name: 'Lebenslauf.pdf' })).toBeChecked();
    await inspect(page, 'apply-attachments');
    await press(page, 'Weiter');
    await expect(text(page, 'Martin Mustermeister · Meister')).toBeVisible();
    await press(page, 'Bewerbung senden');
    await expect(status).toContainText(/Firma ist dran.*Eingereicht/);
  });

  const [{ id }] = await recruiter.all('listApplications');

  await test.step('hands in a school report', async () => {
    await recruiter.ok('addTask', { id, body: { title: 'Zeugnis nachreichen', needsDocument: true } });
    await expect(status).toContainText('Du bist dran');
    await press(page, 'Dokument einreichen');
    await upload('Zeugnis.pdf');
    await expect(page.getByRole('radio', { name: 'Zeugnis.pdf' })).toBeChecked();
    await inspect(page, 'hand-in');
    await press(page, 'Einreichen');
    await expect(part(page, 'timeline')).toContainText('Erledigt: Zeugnis nachreichen');
  });

  await test.step('finds an invitation on opening the app, and chooses a slot', async () => {
    await page.goto('/api/health');
    await invite(recruiter, id);
    await page.goto('/');
    await expect(part(page, 'task')).toContainText('Gesprächstermin wählen');
    await expect(part(page, 'notice').first()).toContainText(/Einladung zum Gespräch.*Neu/);
    await inspect(page, 'home');
    await openTab(page, 'Bewerbungen, 1 ungelesen');
    const card = button(page, /Du bist dran.*Termin wählen$/);
    await expect(card).toBeVisible();
    await inspect(page, 'my-applications');
    await card.getByText('Termin wählen').click();
    await expect(page.getByRole('radio')).toBeChecked();
    await inspect(page, 'application');
    await press(page, 'Termin bestätigen');
    await expect(status).toContainText('Termin steht');
  });

  await test.step('accepts the offer', async () => {
    const offer = { salary: 1050, startDate: dayIn(60), answerBy: dayIn(7) };
    await recruiter.ok('moveApplication', { id, body: { status: 'offer', offer } });
    await expect(part(page, 'offer')).toContainText('1.050 €');
    await press(page, 'Angebot annehmen');
    await inspect(page, 'accept-offer');
    await press(dialog(page), 'Annehmen');
    await expect(status).toContainText('Angenommen, die Firma muss noch bestätigen');
    expect((await recruiter.ok('getApplication', { id })).step).toBe('confirm_hire');
  });
});
