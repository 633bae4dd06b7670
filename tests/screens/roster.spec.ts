import { login, tour } from './tour';

tour('roster', login('member'), async ({ shot, press, open, all, back }) => {
  await shot('roster-mine');
  await all('shift-row').first().click();
  await shot('shift');
  await back();
  await open('roster.service');
  await shot('roster-service');
  await press('roster.showMonth');
  await shot('roster-month');
});

tour('note conflict', login('member'), async ({ shot, all, field, text, words, testServer }) => {
  await all('shift-row').first().click();
  await text(words('roster.saved')).waitFor();
  await testServer.sql("update notes set text = 'Staff déplacé à 8:30.', version = 9");
  await field(words('roster.note')).fill('Relève avec Karim à 19:30.');
  await text(words('roster.keepBoth')).scrollIntoViewIfNeeded();
  await shot('shift-note-conflict');
});
