import { login, tour } from './tour';

tour('notifications', login('member'), async ({ shot, press, open, all }) => {
  await shot('roster-changes');
  await open('common.communityTab');
  await shot('community-bell');
  await open('common.homeTab');
  await shot('home-member');
  await press('notifications.title');
  await shot('notifications');
  await all('notification').filter({ hasText: 'Anis' }).scrollIntoViewIfNeeded();
  await all('notification').last().scrollIntoViewIfNeeded();
  await shot('notifications-older');
  await all('notification').filter({ hasText: 'Anis' }).getByRole('button').first().click();
  await shot('swaps-linked');
  await press('settings.title');
  await shot('settings-member');
});

tour('other notifications', login('member', 1), async ({ shot, press, all, testServer }) => {
  await press('notifications.title');
  await shot('notifications-offers');

  const { body: session } = await testServer.guest.post('/auth/signin', login('member', 1));
  const member = testServer.as(session.token);
  const officer = await testServer.officer();
  const { activities } = (await member.get('/activities')).body;
  const activity = activities.findLast(
    ({ capacity, registeredCount }) => registeredCount < capacity,
  );
  const shift = (await member.get('/shifts/mine')).body.shifts.at(-1);
  const { id: groupId } = await testServer.group('Groupe C');
  await member.post(`/activities/${activity.id}/register`).expect(200);
  await officer
    .put(`/activities/${activity.id}`, { ...activity, time: '18:30', place: 'Amphi B' })
    .expect(200);
  await officer.delete(`/activities/${activity.id}`).expect(204);
  await officer.patch(`/shifts/${shift.id}`, { start: '14:00', location: 'Bloc' }).expect(200);
  await officer.post('/members/move', { memberIds: [session.user.memberId], groupId }).expect(204);
  await all('notification').nth(3).waitFor();
  await shot('notifications-other');
});
