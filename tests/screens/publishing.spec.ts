import { login, tour } from './tour';

tour('home', undefined, async ({ shot, open, all, back, page }) => {
  await shot('home');
  await all('news-item').first().click();
  await shot('news');
  await back();
  await open('news.eventTab');
  await shot('home-events');
  await all('news-item').first().click();
  await shot('event');
  await back();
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
  async ({ shot, open, press, all, tap, back, field, words, testServer, setVisible, page }) => {
    await open('common.communityTab');
    await tap('Liste des médicaments');
    await field(words('documents.search')).fill('amio');
    await page.frameLocator('iframe').locator('.highlight').waitFor();
    await shot('document');
    await press('documents.goToPage');
    await shot('document-page');
    await press('common.close');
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
  async ({
    shot,
    press,
    all,
    tap,
    back,
    button,
    field,
    words,
    page,
    testServer,
    openOfficerArea,
  }) => {
    await openOfficerArea();
    await press('news.announcementTab');
    await all('news-item').first().click();
    await shot('news-form');
    await press('publish.preview');
    await shot('news-preview');
    await press('common.close');
    await back();
    await back();

    await press('news.eventTab');
    await all('news-item').first().click();
    await field(words('roster.location')).fill('Centre des conférences');
    await testServer.sql('update news set version = version + 1');
    await press('common.save');
    await page.getByRole('alert').waitFor();
    await button(words('publish.preview')).scrollIntoViewIfNeeded();
    await shot('event-form-conflict');
    await back();
    await press('common.discard');
    await back();

    await press('activities.title');
    await shot('published-activities');
    await all('activity').filter({ hasText: '8/20' }).getByRole('button').first().click();
    await shot('activity-form');
    await press('publish.remove');
    await shot('activity-removal');
    await press('common.close');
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
    await press('publish.preview');
    await page.frameLocator('iframe').getByText('Staff').waitFor();
    await shot('document-preview');
    await press('common.close');
    await tap(`${words('members.groups')},`);
    await shot('document-groups');
  },
);
