import { login, tour } from './tour';

tour(
  'applicants',
  login('officer'),
  async ({ shot, press, tap, radio, words, testServer, page, openOfficerArea }) => {
    const [group] = await testServer.sql(
      "select group_id as id from members where full_name = 'Tarek Ziani'",
    );
    await testServer.createApplicant('Tarek Ziani', group);
    await openOfficerArea();
    await press('members.applicantsText');
    await page.getByRole('checkbox').first().click();
    await shot('applicants');
    await tap('Ines Rahmani');
    await shot('applicant');
    await radio(words('members.newRecord')).click();
    await press('users.refuse');
    await shot('applicant-refuse');
  },
);

tour(
  'members',
  login('officer'),
  async ({ shot, press, tap, radio, back, words, openOfficerArea }) => {
    await openOfficerArea();
    await press('register.membersText');
    await shot('members');
    await tap('Abderrahmane');
    await shot('member');
    await press('register.editMember');
    await shot('member-form');
    await back();
    await back();
    await tap(new RegExp(`^${words('members.group')}$`));
    await radio('Groupe B').click();
    await tap(new RegExp(`^${words('settings.account')}$`));
    await radio(words('register.noneFilter')).click();
    await shot('members-filtered');
  },
);

tour(
  'groups',
  login('officer'),
  async ({ shot, press, tap, radio, back, words, openOfficerArea }) => {
    await openOfficerArea();
    await press('users.officersText');
    await shot('officers');
    await back();
    await press('register.groupsText');
    await shot('groups');
    await tap('Pédiatrie');
    await shot('group-form');
    await back();
    await back();
    await press('register.moveMembersText');
    await tap(`${words('register.sourceGroup')},`);
    await radio('Groupe B').click();
    await tap(`${words('register.targetGroup')},`);
    await radio('Pédiatrie').click();
    await press('common.selectAll');
    await shot('move-members');
  },
);
