import { newColleague } from '../server/src/testing/mailbox';
import { newRecruiter, postingFields, publish } from '../server/src/testing/people';
import { desktop, expect, test } from './support/fixtures';
import { button, dialog, field, fillIn, sendDialog, shown } from './support/controls';
import { inspect } from './support/inspect';

const ADDRESS = 'Address of the workplace';

test('address and pay are read as typed, and each fault shows beside its field', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  const colleague = await newColleague(server, recruiter);
  const earlier = await publish(recruiter, { address: 'Venloer Str. 12a, 50672 Köln' });
  const bonn = await publish(recruiter, { address: 'Markt 1, 53111 Bonn' });
  const page = await open('/company/postings/new', { as: recruiter, ...desktop });
  const preview = page.getByRole('region', { name: 'Preview' });
  const site = (name: string) => page.getByRole('radio', { name });

  await page.getByRole('radio', { name: 'Petra Probe' }).click();
  await button(page, 'Publish').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription('Please fill this in.');
  await expect(shown(page, 'Please fill this in.').first()).toBeInViewport();
  await inspect(page, 'editor');

  for (const typed of ['Venloer Straße 12 a 50672 Koeln', '50672 Köln, Venloer Strasse 12A']) {
    await site(bonn.address).click();
    await expect(shown(preview, bonn.address)).toBeVisible();
    await field(page, ADDRESS).fill(typed);
    await expect(site(earlier.address)).toBeChecked();
  }
  for (const typed of ['1.100', '1100,00', '1.100 €', '1,100']) {
    await field(page, 'Pay from').fill('');
    await expect(shown(preview, 'Not stated')).toBeVisible();
    await field(page, 'Pay from').fill(typed);
    await expect(shown(preview, 'from €1,100')).toBeVisible();
  }
  await fillIn(page, { Title: 'Bäcker/in', Description: 'Früh auf.', [ADDRESS]: 'Hauptstr. 5, 80331 Köln' });
  await field(page, 'Pay up to').fill('900');
  await button(page, 'Publish').click();
  await expect(shown(page, 'The minimum is above the maximum.')).toHaveCount(2);
  await field(page, 'Pay up to').fill('1.300');
  await expect(shown(page, 'The minimum is above the maximum.')).toHaveCount(0);

  const start = page.getByLabel('Start', { exact: true });
  await start.pressSequentially('08');
  await button(page, 'Publish').click();
  await expect(shown(page, 'This is not a valid date.')).toBeInViewport();
  await start.fill('2099-08-01');

  await button(page, 'Publish').click();
  await expect(shown(page, '80331 is München, not Köln.')).toBeInViewport();
  await field(page, ADDRESS).fill('Hauptstr. 5, 50823 Köln-Ehrenfeld');
  await button(page, 'Publish').click();
  await expect(shown(page, 'On the map, taking applications.')).toBeVisible();
  const [{ id }, ...others] = await recruiter.all('listOwnPostings');
  expect(others).toHaveLength(2);
  expect(await recruiter.ok('getPosting', { id })).toMatchObject({
    title: 'Bäcker/in',
    salaryMin: 1100,
    salaryMax: 1300,
    startDate: '2099-08-01',
    contactRecruiterId: colleague.id,
  });
});

test('the pin is set by dragging, by standing there and by coordinates, within 25 km', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  const { id, geo } = await publish(recruiter);
  const here = { geolocation: { latitude: 50.94321, longitude: 6.95123 }, permissions: ['geolocation'] };
  const page = await open(`/postings/${id}`, { as: recruiter, ...here });
  async function saved() {
    await button(page, 'Save').click();
    await expect(page).toHaveURL(`/postings/${id}`);
    return (await recruiter.ok('getPosting', { id })).geo;
  }

  await button(page, 'Edit').click();
  await shown(page, /^Approximate: the middle of the postcode/).scrollIntoViewIfNeeded();
  const pin = page.locator('.leaflet-marker-draggable');
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 90, y - 30, { steps: 4 });
  await page.mouse.up();
  const dragged = await saved();
  expect([dragged.lat > geo.lat, dragged.lng > geo.lng]).toEqual([true, true]);
  await expect(shown(page, /^Approximate/)).toBeHidden();

  await button(page, 'Edit').click();
  await button(page, 'Paste coordinates').click();
  await field(page, 'Coordinates').fill('48.137, 11.575');
  await expect(shown(page, 'The pin is more than 25 km from the address.')).toBeVisible();
  await button(page, 'I am there now').click();
  await expect(field(page, 'Coordinates')).toBeHidden();
  expect(await saved()).toEqual({ lat: 50.94321, lng: 6.95123 });

  await button(page, 'Edit').click();
  await button(page, 'Paste coordinates').click();
  await field(page, 'Coordinates').fill('50,9413; 6,9583');
  await button(page, 'Preview').click();
  await expect(shown(dialog(page), 'Martin Mustermeister')).toBeVisible();
  await inspect(page, 'editor-preview');
  await sendDialog(page, 'Close');
  expect(await saved()).toEqual({ lat: 50.9413, lng: 6.9583 });
});

test("neither leaving, being offline nor a colleague's newer edit loses what was typed", async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  const colleague = await newColleague(server, recruiter);
  const { id, version } = await publish(recruiter);
  const page = await open(`/postings/${id}`, { as: recruiter });
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Mein Titel');
  await button(page, 'Back').click();
  await sendDialog(page, 'Cancel');
  await page.goBack();
  await sendDialog(page, 'Cancel');

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(shown(page, 'Offline – try again')).toBeVisible();
  await page.context().setOffline(false);

  await colleague.ok('changePosting', { id, body: { ...postingFields, description: 'Petras Text', version } });
  await button(page, 'Save').click();
  await expect(shown(page, /a colleague has changed this posting in the meantime \(Description\)/)).toBeVisible();
  await inspect(page, 'editor-conflict');
  await button(page, 'Keep my changes on top').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Mein Titel' })).toBeVisible();
  expect(await recruiter.ok('getPosting', { id })).toMatchObject({ title: 'Mein Titel', description: 'Petras Text' });
});

test('a posting is paused, published again, closed and duplicated', async ({ server, open }) => {
  const recruiter = await newRecruiter(server);
  const { id, title } = await publish(recruiter);
  const page = await open(`/postings/${id}`, { as: recruiter });
  await button(page, 'Pause').click();
  await expect(shown(page, 'Off the map for now.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await inspect(page, 'own-posting');
  await button(page, 'Close posting').click();
  await sendDialog(page, 'Close for good');
  await button(page, 'Duplicate').click();
  await field(page, 'Title').fill('Nächster Jahrgang');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Only your team sees it.')).toBeVisible();

  await page.goto('/company/postings');
  await expect(shown(page, title)).toBeVisible();
  await inspect(page, 'own-postings');
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(shown(page, 'Nächster Jahrgang')).toBeVisible();
  await expect(shown(page, title)).toBeHidden();
});
