import { describe, expect } from 'vitest';
import { issueCard } from '../support/cards';
import { publishActivity } from '../support/publishing';
import { outcome, test } from '../support/server-test';

const register = (member, activity) => member.post(`/activities/${activity.id}/register`);
const suspend = (officer, member) => officer.post(`/users/${member.id}/suspend`).expect(200);
const countSeats = async (officer, activity) =>
  (await officer.get(`/activities/${activity.id}`)).body.registeredCount;

describe('a start in the past', () => {
  test.for([{ date: '2027-02-09' }, { date: '2027-02-10', time: '06:00' }])(
    'is refused for a new activity: %o',
    async (start, { groupFixture: { officer } }) => {
      const { id, ...fields } = await publishActivity(officer);
      const response = await officer.post('/activities', { ...fields, ...start });
      expect(outcome(response)).toBe('422 activity_in_past');
      expect((await officer.get('/activities/all')).body.activities).toMatchObject([{ id }]);
    },
  );

  test('is refused for a move', async ({ groupFixture: { officer } }) => {
    const activity = await publishActivity(officer);
    const moved = { ...activity, date: '2027-02-01' };
    expect(outcome(await officer.put(`/activities/${activity.id}`, moved))).toBe(
      '422 activity_in_past',
    );
  });

  test('does not block a correction of the title', async ({
    testServer,
    groupFixture: { officer },
  }) => {
    const activity = await publishActivity(officer);
    testServer.setTime('2027-03-01');
    const corrected = { ...activity, title: { en: 'ECG workshop' } };
    await officer.put(`/activities/${activity.id}`, corrected).expect(200);
  });
});

describe('a suspension', () => {
  test('frees the member’s seat', async ({ groupFixture: { amina, bilal, officer } }) => {
    const activity = await publishActivity(officer, { capacity: 1 });
    await register(amina, activity).expect(200);
    await suspend(officer, amina);
    await register(bilal, activity).expect(200);
  });

  test('keeps the registration for an activity that has started', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const activity = await publishActivity(officer);
    await register(amina, activity).expect(200);
    testServer.setTime(activity.startsAt);
    await suspend(officer, amina);
    expect(await countSeats(officer, activity)).toBe(1);
  });

  test('frees a seat that is taken at the same moment', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const activity = await publishActivity(officer, { capacity: 10 });
    for (let index = 0; index < 10; index++) {
      const member = await testServer.member(group, `Member ${index}`);
      await Promise.all([suspend(officer, member), register(member, activity)]);
    }
    expect(await countSeats(officer, activity)).toBe(0);
  });
});

test('a valid scan lists today’s activities, with the holder’s registration', async ({
  testServer,
  groupFixture: { amina, bilal, officer },
}) => {
  const morning = await publishActivity(officer, { date: '2027-02-10', time: '11:00' });
  const evening = await publishActivity(officer, { date: '2027-02-10', time: '17:00' });
  await publishActivity(officer, { date: '2027-02-11' });
  await register(amina, morning).expect(200);
  await register(bilal, evening).expect(200);

  const payload = await (await issueCard(amina, officer)).payloadAt(testServer.context.clock());
  expect((await officer.post('/cards/verify', { payload })).body.activities).toMatchObject([
    { id: morning.id, registered: true },
    { id: evening.id, registered: false },
  ]);
});

test('the exported registrations are sorted, and no name becomes a formula', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const activity = await publishActivity(officer, { capacity: 5 });
  for (const name of ['سارة العلوي', '=Zaid; Omar'])
    await register(await testServer.member(group, name), activity).expect(200);

  const { text } = await officer.get(`/activities/${activity.id}/registrations/export`).expect(200);
  expect(text.split('\r\n')).toEqual([
    '\uFEFFName;Member number;Hospital;Service;Group;Registered on',
    `"'=Zaid; Omar";;CHU El Amel;Cardiology;Group A;2027-02-10`,
    'سارة العلوي;;CHU El Amel;Cardiology;Group A;2027-02-10',
    '',
  ]);
});
