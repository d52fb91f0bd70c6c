import { newColleague } from '../server/src/testing/mailbox';
import { applyTo, newCandidate, newRecruiter, publish } from '../server/src/testing/people';
import type { TestServer } from '../server/src/testing/running';
import { desktop, expect, german, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { dialog, openTab, part, press, text } from './support/controls';
import { dayIn } from './support/interviews';

const towns = ['50667 Köln', '53111 Bonn', '40213 Düsseldorf', '52062 Aachen', '51373 Leverkusen'];
const firstNames = ['Ali', 'Mia', 'Jörg', 'Zeynep', 'Noah', 'Emma', 'Luca', 'Sofia', 'Maximilian-Alexander', 'Hanna'];
const lastNames = ['Muster', 'Probe', 'Beispielhausen-Mustermann', 'Testler', 'Platzhalter', 'Erfunden'];

/** Sixty people have each applied at five sites, which an admin and two colleagues look after. */
async function busyCompany(server: TestServer) {
  const admin = await newRecruiter(server, { name: 'Musterwerke Gebäudetechnik GmbH & Co. KG' });
  const team = [await newColleague(server, admin), await newColleague(server, admin, { displayName: 'Tarek Test' })];
  const postings = await Promise.all(
    towns.map((town, index) =>
      publish(team[index] ?? admin, { title: 'Ausbildung Elektroniker/in', address: `Musterweg 1, ${town}` })
    )
  );
  const candidates = await Promise.all(
    lastNames.flatMap((lastName) => firstNames.map((firstName) => newCandidate(server, { firstName, lastName })))
  );
  for (const candidate of candidates) for (const { id } of postings) await applyTo(candidate, id);
  return { admin, ali: candidates[0]! };
}

test('an HR admin works through 300 applications at five sites', async ({ server, open }) => {
  const { admin, ali } = await busyCompany(server);
  const page = await open('/', { as: admin, ...desktop, ...german });
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  const status = part(page, 'status');
  const { id } = (await ali.all('listApplications')).at(-1);

  await test.step("starts with what has waited longest, a colleague's application", async () => {
    await expect(heading('Wartet auf Sie (300)')).toBeVisible();
    await expect(part(page, 'applicant').first()).toContainText(/Ali Muster.*Köln/);
    await inspect(page, 'dashboard');
    await part(page, 'applicant').first().click();
    await expect(text(page, 'Petra Probe ist die Ansprechperson')).toBeVisible();
    await press(page, 'Prüfung beginnen');
    await page.getByLabel('Neue Notiz').fill('Gute Noten in Physik.');
    await press(page, 'Notiz speichern');
    await expect(page.getByLabel('Neue Notiz')).toHaveValue('');
    await expect(text(page, 'Gute Noten in Physik.')).toBeVisible();
    await inspect(page, 'review');
    expect(JSON.stringify(await ali.ok('getApplication', { id }))).not.toContain('Physik');
  });

  await test.step('takes it to a hire', async () => {
    await press(page, 'Aufgabe stellen');
    await page.getByLabel('Was ist zu tun?').fill('Zeugnis nachreichen');
    await page.getByLabel('Bis wann?').fill(dayIn(7));
    await inspect(page, 'task');
    await press(page, 'Aufgabe senden');
    await expect(status).toContainText('hat noch eine Aufgabe von Ihnen offen');
    for (const name of ['Einladen', 'Einladung senden', 'Angebot machen', 'Angebot senden']) await press(page, name);
    await expect(status).toContainText('hat Ihr Angebot');
    await ali.ok('answerOffer', { id, body: { accept: true } });
    await expect(status).toContainText(/Sie sind dran.*Ali Muster hat angenommen/);
    await press(page, 'Einstellen');
    await inspect(page, 'hire');
    await press(page, 'Einstellung bestätigen');
    await expect(status).toContainText('Ali Muster ist eingestellt.');
    await press(page, 'Nächste wartende Bewerbung');
    await expect(text(page, 'Tarek Test ist die Ansprechperson')).toBeVisible();
  });

  await test.step('scrolls to the end of the longest lane, and searches', async () => {
    await openTab(page, 'Bewerbungen');
    await expect(heading('Eingereicht (299)')).toBeVisible();
    await expect(part(page, 'lane-closed')).toContainText(/Ali Muster.*Eingestellt/);
    await inspect(page, 'pipeline');
    const lane = part(page, 'lane-submitted');
    await lane.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(lane.getByRole('button', { name: /^Ali Muster · .*Bonn/ })).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
    expect(await lane.getByTestId('applicant').count()).toBeLessThan(60);

    await page.getByLabel('Name oder Stelle').fill('joerg probe');
    await expect(heading('Eingereicht (5)')).toBeVisible();
    await expect(lane.getByRole('button', { name: /^Jörg Probe/ })).toHaveCount(5);
    await page.getByLabel('Name oder Stelle').fill('Testler');
  });

  await test.step('rejects several at one site', async () => {
    await press(page, 'Nach Stelle filtern');
    const aachen = dialog(page).getByRole('radio').filter({ hasText: 'Aachen' });
    await expect(aachen).toBeVisible();
    await inspect(page, 'posting-picker');
    await aachen.click();
    await press(page, 'Mehrere wählen');
    await page.getByRole('checkbox', { name: 'Alle (10)' }).click();
    await page.getByRole('checkbox', { name: /^Hanna Testler/ }).click();
    await press(page, '9 absagen');
    await expect(dialog(page)).toContainText('Mia Testler');
    await inspect(page, 'reject-several');
    await press(page, 'Absagen senden');
    await expect(heading('Eingereicht (1)')).toBeVisible();
    await expect(heading('Beendet (9)')).toBeVisible();
    expect((await admin.ok('countApplications')).byStatus).toMatchObject({ submitted: 290, rejected: 9, hired: 1 });
  });
});
