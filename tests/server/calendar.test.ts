import { expect } from 'vitest';
import { DAY } from '@tanawub/shared/time';
import { test } from '../support/server-test';

const getOwnShifts = async (user) => (await user.get('/shifts/mine')).body;

test('the reminder is stored on the account and sent with own shifts', async ({
  groupFixture: { amina },
}) => {
  expect((await getOwnShifts(amina)).reminder).toBeNull();
  const { body } = await amina.patch('/account', { calendarReminder: 120 });
  expect([body.calendarReminder, (await getOwnShifts(amina)).reminder]).toEqual([120, 120]);
});

test('a reminder that the app does not offer is rejected', async ({ groupFixture: { amina } }) => {
  const { status } = await amina.patch('/account', { calendarReminder: -5 });
  expect(status).toBe(400);
});

test('a shift that is moved into the past is released', async ({
  groupFixture: { amina, aminaShift, officer },
}) => {
  await officer.patch(`/shifts/${aminaShift.id}`, { date: '2027-02-01' }).expect(200);
  expect(await getOwnShifts(amina)).toMatchObject({ shifts: [], releasedIds: [aminaShift.id] });
});

test('a shift that is moved earlier is released once it has ended', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await officer.patch(`/shifts/${aminaShift.id}`, { date: '2027-02-11' }).expect(200);
  testServer.advance(2 * DAY);
  expect((await getOwnShifts(amina)).releasedIds).toEqual([aminaShift.id]);
});

test('a shift that ends as scheduled is not released', async ({
  testServer,
  groupFixture: { amina, aminaShift },
}) => {
  testServer.setTime(Date.parse(aminaShift.endsAt) + DAY);
  expect(await getOwnShifts(amina)).toMatchObject({ shifts: [], releasedIds: [] });
});
