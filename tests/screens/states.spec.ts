import { failApiRequests, restartWithFailingKeychain } from '../support/browser-faults';
import { login, tour } from './tour';

tour(
  'empty states',
  login('member', 1),
  async ({ shot, open, text, words, testServer, setVisible }) => {
    await testServer.sql('truncate shifts, news, documents, activities, group_revisions cascade');
    await setVisible(true);
    await text(words('roster.noOwnShift')).waitFor();
    await shot('empty-roster');
    await open('roster.service');
    await shot('empty-service');
    await open('common.homeTab');
    await shot('empty-news');
    await open('common.communityTab');
    await shot('empty-documents');
    await open('activities.title');
    await shot('empty-activities');
  },
);

tour(
  'offline states',
  login('officer'),
  async ({ shot, open, press, cutNetwork, openOfficerArea }) => {
    await cutNetwork();
    await open('common.communityTab');
    await shot('offline-not-loaded');
    await openOfficerArea();
    await press('register.groupsText');
    await press('register.addGroup');
    await shot('offline-form');
  },
);

tour('suspension', login('member'), async ({ shot, text, words, testServer, setVisible }) => {
  await testServer.sql("update users set status = 'suspended'");
  await setVisible(true);
  await text(words('account.suspendedText')).waitFor();
  await shot('suspended');
});

tour(
  'failures',
  login('member'),
  async ({ shot, all, text, words, page, testServer, setVisible }) => {
    await all('shift-row').first().waitFor();
    await failApiRequests(page, testServer, 500, 'server_error');
    await setVisible(true);
    await text(words('common.serverError')).waitFor();
    await shot('server-error');
    await failApiRequests(page, testServer, 426, 'update_required');
    await text(words('common.updateRequired')).waitFor();
    await shot('update-required');
    await restartWithFailingKeychain(page);
    await text(words('common.startupFailed')).waitFor();
    await shot('startup-failure');
  },
);
