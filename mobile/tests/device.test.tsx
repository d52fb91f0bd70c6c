import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { errorText } from '@nahstelle/contract';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { textsFor } from '@/locales';
import { openFile } from '@/services/files';
import { pickImage } from '@/services/uploads';
import {
  advance,
  device,
  network,
  newApplication,
  newCandidate,
  openApp,
  PDF,
  pickDate,
  press,
  see,
  server,
  settled,
  t,
  until,
} from '@/testing';

const { format } = textsFor('en');
const resumeOf = ({ resumeId }) => ({
  route: 'getDocumentFile',
  id: resumeId,
  name: 'Lebenslauf.pdf',
  type: 'application/pdf',
});

afterEach(() => void (Platform.OS = 'ios'));

describe('files', () => {
  test('a PDF goes up from its URI under its own name, and comes back with the token', async () => {
    const name = 'Zeugnis "ä" 100%.pdf';
    await openApp('/profile', { as: await newCandidate(server) });
    device.pick = { name, bytes: PDF };
    await press(t('documents.pickPdf'));
    await see(name);
    expect(device.files.size).toBe(0);
    await press(t('documents.open', { name }));
    await until(() => expect(device.shared).toMatchObject([{ mimeType: 'application/pdf', bytes: PDF }]));
    expect(device.shared[0].uri).toMatch(/\/Zeugnis[^/"%]+\.pdf$/);
  });

  test('a large HEIC photo is shrunk and saved as JPEG, and its original is not kept', async () => {
    device.pick = { name: 'IMG_0042.HEIC', bytes: new Uint8Array(8), size: { width: 6048, height: 8064 } };
    const photo = await pickImage('document');
    expect(photo).toMatchObject({ name: 'IMG_0042.jpg', type: 'image/jpeg' });
    expect(device.savedPhotos).toMatchObject([{ format: 'jpeg', width: 1800, height: 2400 }]);
    expect([...device.files.keys()]).toEqual([photo.uri]);
  });

  test('Android opens a file in a viewer, or offers to share it if there is none', async () => {
    const candidate = await newCandidate(server);
    await openApp('/', { as: candidate });
    await settled();
    Platform.OS = 'android';
    await openFile(resumeOf(candidate));
    device.hasViewer = false;
    await openFile(resumeOf(candidate));
    expect(device.shared).toMatchObject([
      { uri: expect.stringMatching(/^content:/), mimeType: 'application/pdf', bytes: PDF },
      { uri: expect.stringMatching(/^file:/), mimeType: 'application/pdf', bytes: PDF },
    ]);
  });

  test('a file that cannot be fetched says why', async () => {
    const [candidate, other] = await Promise.all([newCandidate(server), newCandidate(server)]);
    await openApp('/', { as: candidate });
    await expect(openFile(resumeOf(other))).rejects.toThrow(errorText('not_found', 'en'));
    rmSync(join(server.dataDir, 'files', candidate.resumeId));
    await expect(openFile(resumeOf(candidate))).rejects.toThrow(errorText('unavailable', 'en'));
    network.off();
    await expect(openFile(resumeOf(candidate))).rejects.toThrow('Offline – try again');
  });

  test('a confirmed interview is handed on as a calendar file', async () => {
    const { recruiter, candidate, application } = await newApplication(server);
    const [start, end] = [48, 49].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
    const { id } = await advance(recruiter, application.id, 'in_review');
    const body = { status: 'interview', interview: { slots: [{ start, end }], mode: 'phone' } };
    const [interview] = (await recruiter.ok('moveApplication', { id, body })).interviews;
    await candidate.ok('answerInterview', {
      id: interview.id,
      body: { accept: true, start: interview.slots[0].start },
    });
    await openApp(`/applications/${id}`, { as: candidate });
    await press(t('interview.addToCalendar'));
    await until(() =>
      expect(device.shared).toMatchObject([{ uri: expect.stringMatching(/\.ics$/), mimeType: 'text/calendar' }])
    );
    expect(String(device.shared[0].bytes)).toContain('BEGIN:VEVENT');
  });
});

test("a date comes from a wheel in the form on iOS, and from the system's dialog on Android", async () => {
  device.position = { lat: 50.938, lng: 6.957 };
  await openApp('/map');
  await press(t('filters.title'));
  await pickDate(t('filters.startFrom'), new Date(2030, 7, 1, 23, 30));
  await see(format.date('2030-08-01'));

  Platform.OS = 'android';
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await press(t('filters.startFrom'));
  const [[dialog]] = open.mock.calls;
  expect(dialog).toMatchObject({ mode: 'date', value: new Date(2030, 7, 1) });
  act(() => void dialog.onValueChange({}, new Date(2030, 8, 15, 0, 30)));
  await see(format.date('2030-09-15'));
});
