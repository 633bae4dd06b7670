import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { sweepMedia } from '@tanawub/server/services/media/access';
import { DAY } from '@tanawub/shared/time';
import { askForCard, upload } from '../support/cards';
import {
  fileKey,
  imageKey,
  publishActivity,
  publishDocument,
  publishNews,
} from '../support/publishing';
import { outcome, test } from '../support/server-test';

describe('news', () => {
  test('is paged newest first, by kind', async ({ testServer, groupFixture: { officer } }) => {
    for (let number = 1; number <= 31; number++)
      await publishNews(officer, { title: { ar: `خبر ${number}` } });
    await publishNews(officer, { kind: 'event' });
    const titles = async (query) =>
      (await testServer.guest.get(`/news?kind=announcement&${query}`)).body.news.map(
        ({ title }) => title.ar,
      );
    expect((await titles('')).slice(0, 2)).toEqual(['خبر 31', 'خبر 30']);
    expect(await titles('offset=30')).toEqual(['خبر 1']);
  });

  test('needs a title in one language, and cannot publish a card’s photo', async ({
    groupFixture: { amina, officer },
  }) => {
    const { photoKey } = (await askForCard(amina)).body;
    const publish = async (fields) =>
      outcome(await officer.post('/news', { kind: 'gallery', title: { fr: 'Photos' }, ...fields }));
    expect(await publish({ title: { fr: ' ' } })).toBe('400 invalid_input');
    expect(await publish({})).toBe('422 gallery_empty');
    expect(await publish({ imageKeys: [photoKey] })).toBe('422 unknown_media');
  });

  test('makes its images public, at a phone’s sizes, until it is removed', async ({
    testServer,
    groupFixture: { officer },
  }) => {
    const key = await imageKey(officer);
    await testServer.guest.get(`/media/${key}`).expect(401);
    const { id } = await publishNews(officer, { imageKeys: [key] });
    const widthOf = async (size) =>
      (await sharp((await testServer.guest.get(`/media/${key}?size=${size}`)).body).metadata())
        .width;
    expect(await Promise.all(['thumb', 'medium', 'full'].map(widthOf))).toEqual([320, 1080, 1600]);
    await officer.delete(`/news/${id}`).expect(204);
    await testServer.guest.get(`/media/${key}`).expect(401);
  });
});

describe('activities', () => {
  test('twenty members racing for one seat give one registration', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const { id } = await publishActivity(officer);
    const members = await Promise.all(
      Array.from({ length: 20 }, (_, index) => testServer.member(group, `Member ${index}`)),
    );
    const answers = await Promise.all(
      members.map((member) => member.post(`/activities/${id}/register`)),
    );
    expect(answers.filter(({ body }) => body.message === 'Full')).toHaveLength(19);

    const winner = members[answers.findIndex(({ ok }) => ok)];
    expect((await winner.post(`/activities/${id}/register`).expect(200)).body).toMatchObject({
      registered: true,
      registeredCount: 1,
    });
    expect((await officer.get(`/activities/${id}/registrations`)).body.registrations).toMatchObject(
      [{ fullName: winner.fullName }],
    );
  });

  test('a seat is given up only before the start, and capacity stays above the count', async ({
    testServer,
    groupFixture: { amina, bilal, officer },
  }) => {
    const activity = await publishActivity(officer, { capacity: 5 });
    const seat = `/activities/${activity.id}/register`;
    for (const member of [amina, bilal]) await member.post(seat).expect(200);
    expect(
      (await officer.put(`/activities/${activity.id}`, { ...activity, capacity: 1 })).body.message,
    ).toBe('2 seats are already taken');
    expect((await bilal.delete(seat)).body).toMatchObject({
      registered: false,
      registeredCount: 1,
    });

    testServer.setTime(activity.startsAt);
    expect([outcome(await amina.delete(seat)), outcome(await bilal.post(seat))]).toEqual(
      Array(2).fill('409 activity_started'),
    );
  });

  test('a private one is hidden from guests and pending accounts, by id and by image too', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const open = await publishActivity(officer, { public: true });
    const closed = await publishActivity(officer, { imageKey: await imageKey(officer) });
    for (const [reader, sees] of [
      [testServer.guest, false],
      [await testServer.account(), false],
      [amina, true],
    ]) {
      expect((await reader.get('/activities')).body.activities.map(({ id }) => id).sort()).toEqual(
        (sees ? [open.id, closed.id] : [open.id]).sort(),
      );
      for (const path of [`/activities/${closed.id}`, `/media/${closed.imageKey}`])
        expect((await reader.get(path)).ok).toBe(sees);
    }
  });
});

describe('documents', () => {
  test('are for their groups alone, by id and by file key too', async ({
    testServer,
    groupFixture: { group, amina, officer },
  }) => {
    const [second, third] = [await testServer.group('Group B'), await testServer.group('Group C')];
    const document = await publishDocument(officer, [group, second]);
    for (const [reader, sees] of [
      [amina, true],
      [await testServer.member(second, 'Sami Second'), true],
      [await testServer.member(third, 'Tarek Third'), false],
    ]) {
      expect((await reader.get('/documents')).body.documents).toEqual(
        sees ? [{ ...document, groupId: reader.groupId }] : [],
      );
      for (const path of [`/documents/${document.id}`, `/media/${document.fileKey}`])
        await reader.get(path).expect(sees ? 200 : 404);
    }
  });

  test('take a new version with a new file only', async ({ groupFixture: { group, officer } }) => {
    const document = await publishDocument(officer, [group]);
    const versionAfter = async (changes) =>
      (await officer.put(`/documents/${document.id}`, { ...document, ...changes })).body.version;
    const replaced = { fileKey: await fileKey(officer) };
    expect([
      await versionAfter({ title: 'Renamed' }),
      await versionAfter(replaced),
      await versionAfter(replaced),
    ]).toEqual([1, 2, 2]);
    expect(outcome(await upload(officer, Buffer.from('<html>'), 'document'))).toBe(
      '415 not_a_document',
    );
  });
});

test('files that nothing names are erased after a day', async ({
  testServer,
  groupFixture: { group, amina, officer },
}) => {
  const named = [
    (await publishNews(officer, { imageKeys: [await imageKey(officer)] })).imageKeys[0],
    (await publishActivity(officer, { imageKey: await imageKey(officer) })).imageKey,
    (await publishDocument(officer, [group])).fileKey,
    (await askForCard(amina)).body.photoKey,
  ];
  const abandoned = await imageKey(officer);
  const keysAfterSweep = async () => {
    await sweepMedia(testServer.context);
    return new Set(readdirSync(testServer.environment.MEDIA_DIR).map((name) => name.split('.')[0]));
  };
  expect(await keysAfterSweep()).toEqual(new Set([...named, abandoned]));
  testServer.advance(DAY + 1000);
  expect(await keysAfterSweep()).toEqual(new Set(named));
});
