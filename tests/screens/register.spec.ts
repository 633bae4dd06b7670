import { createRegisterCsv } from '../support/register-import';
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
    await press('common.selectAll');
    await page.getByRole('checkbox', { checked: true }).first().waitFor();
    await shot('applicants');
    await page.getByRole('button').last().click();
    await shot('applicants-statuses');
    await press('common.close');
    await tap('Maha Chraïbi');
    await radio('Maha Chraïbi').click();
    await shot('applicant');
    await radio(words('members.newRecord')).click();
    await press('users.refuse');
    await shot('applicant-refuse');
  },
);

tour(
  'members',
  login('officer'),
  async ({ shot, press, tap, radio, back, field, text, words, openOfficerArea }) => {
    await openOfficerArea();
    await press('register.membersText');
    await shot('members');
    await tap('Abderrahmane');
    await shot('member');
    await tap('@tanawub.test');
    await shot('member-account');
    await back();
    await press('register.edit');
    await field(words('members.fullName')).fill('Omar Tazi');
    await text('Omar Tazi').waitFor();
    await shot('member-form');
    await back();
    await press('common.discard');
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

tour(
  'merge',
  login('officer'),
  async ({ shot, press, tap, radio, field, words, openOfficerArea }) => {
    await openOfficerArea();
    await press('register.membersText');
    await field(words('members.search')).fill('filali');
    await tap('Soukaïna');
    await shot('member-spellings');
    await press('register.mergeWith');
    await radio('Soukeina').click();
    await shot('member-merge');
  },
);

tour('register import', login('officer'), async ({ shot, press, pick, words, openOfficerArea }) => {
  const pickFile = (buttonKey, ...lines) =>
    pick(words(buttonKey), {
      name: 'adherents-2027.csv',
      mimeType: 'text/csv',
      buffer: createRegisterCsv(...lines),
    });
  await openOfficerArea();
  await press('registerImport.menuText');
  await shot('register-import');
  await pickFile(
    'common.chooseFile',
    'BELKACEM Yasmine,26-04817,Résidente,Cardiologie A',
    'Karim Haddad,25-04818,Assistant,Pédiatrie',
    'Othmane Sefrioui,27-05001,Résident,Réanimation',
    'ليلى بن عمر,27-05002,Assistante,Réanimation',
  );
  await shot('register-import-preview');
  await pickFile(
    'common.change',
    'Tarik Ziani,,Résident,Cardiologie A',
    'Nadia Mernissi,27-05003,Résidente,Cardiologie',
  );
  await shot('register-import-questions');
});
