import { advance, device, layOutMap, newApplication, openApp, press, see, server, t, tapMarker } from '@/testing';

test('a guest taps a company marker and opens its posting', async () => {
  const { posting } = await newApplication(server);
  device.position = posting.geo;
  await openApp('/map');
  await layOutMap();
  await tapMarker('Musterholz GmbH');
  await see(t('map.postingsHere', { count: 1 }));
  await press(new RegExp(`^${posting.title}`));
  await see(posting.description);
});

test('the timeline follows the recruiter without a refresh', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await openApp(`/applications/${application.id}`, { as: candidate });
  await see(t('timeline.submitted'));
  await advance(recruiter, application.id, 'offer');
  await see(t('timeline.offer'));
});
