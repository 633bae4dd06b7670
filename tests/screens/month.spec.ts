import { login, tour } from './tour';

const TODAY = '2027-02-10';

/** Returns today's shifts in the registered group of the account with `email`. */
const findTodayShifts = (testServer, { email }) =>
  testServer.sql(
    `select shifts.id, shifts.assignee_id as "memberId", shifts.group_id as "groupId"
     from shifts join members using (group_id) join users on users.member_id = members.id
     where users.email = $1 and shifts.date = $2 order by shifts.starts_at, shifts.location`,
    [email, TODAY],
  );

tour(
  'own month',
  login('member'),
  async ({ shot, press, all, back, tap, testServer, setVisible, text, words }) => {
    const { body: session } = await testServer.guest.post('/auth/signin', login('officer'));
    const officer = testServer.as(session.token);
    const [{ shift_id: shiftId, assignee_id: assigneeId }] = await testServer.sql(
      'select shift_id, assignee_id from notes join shifts on shifts.id = shift_id',
    );
    await officer.patch(`/shifts/${shiftId}`, { assigneeId: session.user.memberId });
    await officer.patch(`/shifts/${shiftId}`, { assigneeId });
    await press('roster.showMonth');
    await shot('month-mine');
    await all('shift-row').first().click();
    await shot('shift-taken-over');
    await back();

    await officer.delete(`/shifts/${shiftId}`);
    await text(words('roster.shiftCancelled')).scrollIntoViewIfNeeded();
    await shot('month-cancelled-note');
    await tap(words('roster.shiftCancelled'));
    await shot('shift-cancelled');
    await back();

    testServer.setTime('2027-02-11T00:30:00Z');
    await setVisible(true);
    await text(words('roster.service')).click();
    await text(words('roster.sinceYesterday')).scrollIntoViewIfNeeded();
    await shot('month-after-midnight');
  },
);

tour(
  'manage shifts',
  login('officer'),
  async ({ shot, press, open, all, tap, back, page, words, openOfficerArea, testServer }) => {
    const [firstShift] = await findTodayShifts(testServer, login('officer'));
    await testServer.sql("update shifts set cancelled = true where date = '2027-02-07'");
    for (const date of [TODAY, '2027-02-23', '2027-02-23'])
      await testServer.shift(firstShift, date, { location: 'Bloc' });
    await openOfficerArea();
    await shot('officer');
    await press('roster.manage');
    await shot('manage-month');

    await all('shift-row').nth(3).click();
    await all('candidate-row').first().click();
    await shot('manage-replace');
    await open('register.allGroups');
    await shot('manage-replace-all');
    await press('common.close');
    await tap('Bloc');
    await press('manageShifts.editOrCancel');
    await page.getByText(words('manageShifts.saveAnyway')).waitFor();
    await shot('manage-form');
    await back();
    await press('roster.showList');
    await shot('manage-list');
    await press('manageShifts.totals');
    await shot('month-totals');
    await back();
    await back();
    await press('association.about');
    await press('manageShifts.weekendDays');
    await shot('weekend-days');
  },
);
