import { expect } from 'vitest';
import { test } from '../support/server-test';

const readRoster = (user, acceptEncoding) =>
  user.get('/shifts').set('Accept-Encoding', acceptEncoding).expect(200);

test.for([
  ['gzip', 'gzip'],
  ['br', 'br'],
  ['gzip, deflate, br', 'gzip'],
  ['gzip;q=0.5, br', 'br'],
  ['gzip;q=0', undefined],
  ['', undefined],
])(
  'Accept-Encoding "%s" gets the same roster as %s',
  async ([acceptEncoding, expectedEncoding], { groupFixture: { amina } }) => {
    const uncompressed = await readRoster(amina, 'identity');
    const response = await readRoster(amina, acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.headers.vary).toContain('Accept-Encoding');
    expect(response.body).toEqual(uncompressed.body);
  },
);

test.for(['gzip', 'br'])(
  'the %s roster shows an edit at once',
  async (encoding, { groupFixture: { amina, aminaShift, officer } }) => {
    await readRoster(amina, encoding);
    await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Ward 9' }).expect(200);

    expect((await readRoster(amina, encoding)).body.shifts[0].location).toBe('Ward 9');
  },
);

test('a compressed roster has its viewer’s shifts in other groups, and no colleague’s', async ({
  testServer,
  groupFixture: { amina, bilal },
}) => {
  const otherGroup = await testServer.group('Group B');
  const { id } = await testServer.shift(amina, '2027-03-01', { groupId: otherGroup.id });

  expect((await readRoster(amina, 'gzip')).text).toContain(id);
  expect((await readRoster(bilal, 'gzip')).text).not.toContain(id);
});
