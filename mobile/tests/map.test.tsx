import { fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import * as config from '@/constants/config';
import { textsFor } from '@/locales';
import {
  camera,
  control,
  device,
  fill,
  gone,
  layOutMap,
  markerLabels,
  newCandidate,
  newRecruiter,
  northOf,
  openApp,
  pan,
  press,
  publish,
  see,
  server,
  settled,
  startingWith,
  t,
  tapMarker,
  until,
} from '@/testing';
import { Marker } from '@/testing/stand-ins/maps';

const { format } = textsFor('en');
const cologne = { lat: 50.938, lng: 6.957 };

// Alpha and Beta stand alone. Two neighbours are 600 m apart. Three tenants share one point.
const companies = [
  { name: 'Alpha', km: 20, types: ['skilled'] },
  { name: 'Beta', km: -20, types: ['apprenticeship'] },
  { name: 'Nachbar Eins', km: 0, types: ['apprenticeship', 'apprenticeship', 'internship'] },
  { name: 'Nachbar Zwei', km: 0.6, types: ['apprenticeship', 'apprenticeship'] },
  ...['A', 'B', 'C'].map((letter) => ({ name: `Mieter ${letter}`, km: 0, lng: 7.24, types: ['internship'] })),
];

beforeAll(async () => {
  for (const { name, km, lng = cologne.lng, types } of companies) {
    const recruiter = await newRecruiter(server, { name });
    const geo = { ...northOf(cologne, km), lng };
    for (const type of types) await publish(recruiter, { title: `Stelle bei ${name}`, type, geo });
  }
});

afterEach(() => void jest.replaceProperty(config, 'mapAvailable', true));

const label = (name, count) => `${name}, ${t('map.postings', { count })}`;
const cluster = (count) => label(t('map.cluster'), count);
const expectMarkers = (...labels) => until(() => expect(markerLabels()).toEqual(labels.sort()));
const expectAllMarkers = () => expectMarkers(label('Alpha', 1), label('Beta', 1), cluster(5), cluster(3));
const marker = (name) => screen.getAllByTestId('marker').find(({ props }) => props.accessibilityLabel.includes(name));
const centredOn = ({ lat, lng }) => ({ latitude: expect.closeTo(lat, 2), longitude: expect.closeTo(lng, 2) });

const markersAtRest = () =>
  until(() => expect(screen.getAllByTestId('marker').some(({ props }) => props.tracksViewChanges)).toBe(false));

async function openMap() {
  device.position = cologne;
  await openApp('/map');
  await layOutMap();
  await expectAllMarkers();
}

describe('clusters', () => {
  test('a cluster counts postings, and a tap zooms in until it splits', async () => {
    await openMap();
    expect(screen.getAllByTestId('circle')[0].props).toMatchObject({ center: centredOn(cologne), radius: 25_000 });
    await tapMarker(cluster(5));
    await expectMarkers(label('Nachbar Eins', 3), label('Nachbar Zwei', 2));
    expect(camera()).toMatchObject(centredOn(northOf(cologne, 0.3)));
  });

  test('one that cannot split lists its companies', async () => {
    await openMap();
    const { latitudeDelta } = camera();
    await tapMarker(cluster(3));
    await see(t('map.companiesHere', { count: 3 }));
    for (const letter of 'ABC') await see(`Mieter ${letter}`);
    expect(camera().latitudeDelta).toBe(latitudeDelta);
    await press(/Mieter B/);
    await see('Stelle bei Mieter B');
    await gone('Stelle bei Mieter A');
  });
});

describe('drawing', () => {
  test('a pan that changes no marker does not rebuild the cluster index', async () => {
    const build = jest.spyOn(Supercluster.prototype, 'load');
    await openMap();
    await settled();
    expect(build).toHaveBeenCalled();
    build.mockClear();
    pan({ latitude: cologne.lat + 0.1 });
    await control(t('map.searchHere'));
    await settled();
    expect(build).not.toHaveBeenCalled();
  });

  test('selecting a marker re-renders only the markers that change, which then stop tracking their views', async () => {
    await openMap();
    const renderedBy = async (name) => {
      await markersAtRest();
      Marker.mockClear();
      await tapMarker(name);
      expect(marker(name).props.tracksViewChanges).toBe(true);
      await control(t('company.open', { name }));
      await markersAtRest();
      return [...new Set(Marker.mock.calls.map(([props]) => props.accessibilityLabel))].sort();
    };
    expect(await renderedBy('Alpha')).toEqual([label('Alpha', 1)]);
    expect(await renderedBy('Beta')).toEqual([label('Alpha', 1), label('Beta', 1)]);
  });

  test('a marker that stays is not taken off the map while others come and go', async () => {
    await openMap();
    for (const name of ['Alpha', 'Beta']) {
      const { nativeID } = marker(name).props;
      await fill(t('map.what'), name);
      await expectMarkers(label(name, 1));
      await fill(t('map.what'), '');
      await expectAllMarkers();
      expect(marker(name)).toHaveProp('nativeID', nativeID);
    }
  });

  test('a map with no size, on which Android would throw, is moved only once it has one', async () => {
    await openMap();
    const resize = (width, height) =>
      fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width, height } } });
    const { latitudeDelta } = camera();
    resize(0, 0);
    await press(t('filters.title'));
    await press(format.distance(50));
    await press(t('filters.applyCount', { total: 10 }));
    await see(t('map.within', { km: 50 }));
    expect(camera().latitudeDelta).toBe(latitudeDelta);
    resize(390, 660);
    await until(() => expect(camera().latitudeDelta).toBeCloseTo(latitudeDelta * 2));
  });

  test('going back to the map finds the camera and the selection as they were', async () => {
    await openMap();
    await tapMarker('Alpha');
    pan({ latitude: 51.1 });
    await press(startingWith('Stelle bei Alpha'));
    await control(t('posting.apply'));
    await press(t('common.back'));
    await see(t('map.postingsHere', { count: 1 }));
    // Android's map gets ready anew whenever its screen returns.
    fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(camera().latitude).toBe(51.1);
  });

  test('with no Maps key there is the list and a reason, and no map anywhere', async () => {
    jest.replaceProperty(config, 'mapAvailable', false);
    device.position = cologne;
    await openApp('/map');
    await layOutMap();
    await see(t('map.noKey'));
    await see(t('map.total', { count: 10, total: 10 }));
    await press(startingWith('Stelle bei Nachbar Eins'));
    await control(t('posting.apply'));
    await settled();
    expect(screen.queryAllByTestId('map', { includeHiddenElements: true })).toHaveLength(0);
  });
});

describe('where to search', () => {
  test('a position abroad leads to the prompt', async () => {
    device.position = { lat: 48.857, lng: 2.352 };
    await openApp('/map');
    await layOutMap();
    await see(t('map.prompt_abroad'));
    await fill(t('map.postcodeOrTown'), 'D-50667');
    await press(t('map.searchThere'));
    await until(() => expect(camera().latitude).toBeCloseTo(cologne.lat, 1));
  });

  test('a position that never arrives leads to the prompt', async () => {
    device.position = 'never';
    await openApp('/map');
    await see(t('map.locating'));
    await see(t('map.prompt_unavailable'));
  });

  test("with location denied, the map centres on the profile's postcode", async () => {
    const candidate = await newCandidate(server, { postcode: '01097' });
    const { geo } = await candidate.ok('getProfile');
    await openApp('/map', { as: candidate });
    await layOutMap();
    await until(() => expect(camera()).toMatchObject(centredOn(geo)));
    await gone(t('map.prompt_denied'));
  });
});
