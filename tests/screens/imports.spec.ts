import { samplePath } from '../support/imports';
import { login, tour } from './tour';

tour(
  'import',
  login('officer'),
  async ({ shot, press, pick, radio, tap, all, words, page, openOfficerArea }) => {
    await openOfficerArea();
    await press('imports.title');
    await shot('import');
    await pick(words('common.chooseFile'), samplePath('windows-1252.csv'));
    await press('members.chooseGroup');
    await shot('group-picker');
    await radio('Groupe B').click();
    await shot('import-refused');
    await pick('windows-1252.csv', samplePath('needs-choices.csv'));
    await shot('import-problems');
    await all('import-question').nth(2).scrollIntoViewIfNeeded();
    await all('import-question')
      .filter({ hasText: 'Mohamed Alaoui' })
      .evaluate((card) => card.scrollIntoView());
    await shot('import-names');
    await pick('needs-choices.csv', samplePath('clean.csv'));
    await shot('import-difference');
    await tap('Groupe B');
    await radio('Réanimation').click();
    await press('imports.newcomers');
    await shot('import-newcomers');
    await press('common.close');
    await press('imports.otherGroupMatches');
    await shot('import-other-groups');
    await page.getByRole('dialog').getByRole('button').last().click();
    await press('imports.startOver');
    await shot('import-start-over');
  },
);
