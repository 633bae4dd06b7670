import { login, tour } from './tour';

tour('home', undefined, async ({ shot, open, all, back, page }) => {
  await shot('home');
  await all('news-item').first().click();
  await shot('news');
  await back();
  await open('news.eventTab');
  await shot('home-events');
  await open('news.galleryTab');
  await shot('home-gallery');
  await all('news-item').first().click();
  await shot('album');
  await page.getByRole('button').last().click();
  await shot('photos');
});

tour(
  'community',
  login('member'),
  async ({ shot, open, all, tap, back, field, words, testServer, setVisible, page }) => {
    await open('common.communityTab');
    await tap('Liste des médicaments');
    await field(words('documents.search')).fill('amio');
    await page.frameLocator('iframe').locator('.highlight').waitFor();
    await shot('document');
    await back();
    await all('document').nth(1).getByRole('button').last().click();
    await testServer.sql("update documents set version = 2 where title like 'Rel%'");
    await setVisible(true);
    await shot('documents');
    await open('activities.title');
    await shot('activities');
    await all('activity').first().getByRole('button').first().click();
    await shot('activity');
    await back();
    await open('association.about');
    await shot('about');
  },
);

tour(
  'publishing',
  login('officer'),
  async ({ shot, press, all, tap, back, words, openOfficerArea }) => {
    await openOfficerArea();
    await press('news.announcementTab');
    await all('news-item').first().click();
    await shot('news-form');
    await press('publish.preview');
    await shot('news-preview');
    await press('common.close');
    await back();
    await back();

    await press('activities.title');
    await shot('published-activities');
    await tap('8/20');
    await shot('activity-form');
    await press('activities.registrations');
    await shot('registrations');
    for (let screens = 0; screens < 3; screens++) await back();

    await shot('officer-publish');
    await press('association.about');
    await shot('association-form');
    await back();
    await press('documents.title');
    await shot('published-documents');
    await tap('Livret');
    await shot('document-form');
    await tap(`${words('members.groups')},`);
    await shot('document-groups');
  },
);
