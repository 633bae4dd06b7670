import { randomUUID } from 'node:crypto';
import { login, tour } from './tour';

tour('finding cover', login('member'), async ({ shot, press, all, back, page }) => {
  await all('shift-row').first().click();
  await shot('shift-actions');
  await press('swaps.request');
  await shot('swap-options');
  await press('offers.offerToGroup');
  await shot('offer-form');
  await back();
  await all('suggestion').first().click();
  await shot('swap-confirmation');
  await back();
  await press('swaps.pickColleague');
  await page.getByRole('radio').first().click();
  await page.getByRole('radio').nth(5).click();
  await shot('swap-request');
});

tour('incoming swaps', login('member'), async ({ shot, press, open, back, all, text, words }) => {
  await open('swaps.title');
  await shot('swaps-incoming');
  await press('offers.proposeExchange');
  await shot('offer-exchange');
  await back();
  await press('offers.take');
  await shot('offer-confirmation');
  await press('offers.confirmTake');
  await all('swap')
    .first()
    .getByRole('button', { name: words('swaps.accept') })
    .click();
  await press('swaps.decline');
  await text(words('swaps.notSwapped')).waitFor();
  await shot('swaps-answered');
  await all('swap').last().click();
  await shot('swap-details');
});

tour(
  'outgoing swaps',
  login('member'),
  async ({ shot, open, cutNetwork, text, words, testServer }) => {
    await open('swaps.title');
    await open('swaps.outgoing');
    await shot('swaps-outgoing');

    const officer = await testServer.officer();
    for (const { id } of await testServer.sql('select shift_id as id from swap_holds'))
      await officer.patch(`/shifts/${id}`, { location: 'Bloc' });
    await text(words('swaps.askAgain')).waitFor();
    await open('swaps.incoming');
    await open('swaps.outgoing');
    await text(words('swaps.outdatedText')).waitFor();
    await shot('swap-outdated');
    await cutNetwork();
    await text(words('common.offline')).waitFor();
    await shot('swaps-outgoing-offline');
  },
);

tour('a late overlap', login('member'), async ({ shot, open, words, all, page, testServer }) => {
  await open('swaps.title');
  const card = all('swap').first();
  await card.waitFor();

  const officer = await testServer.officer();
  for (const swap of await testServer.sql("select * from swaps where status = 'pending'")) {
    const id = randomUUID();
    const values = { id, groupId: swap.group_id, assigneeId: swap.to_member_id };
    await Promise.all([
      page.waitForResponse(
        async (response) =>
          response.url().endsWith('/shifts') &&
          response.ok() &&
          (await response.text()).includes(id),
      ),
      officer.post('/shifts', { ...swap.from_shift, ...values }).expect(201),
    ]);
  }
  await card.getByRole('button', { name: words('swaps.accept') }).click();
  await shot('swap-accept-anyway');
});

tour('no swaps', login('member', 1), async ({ shot, open }) => {
  await open('swaps.title');
  await shot('offers-incoming');
  await open('swaps.outgoing');
  await shot('swaps-empty');
});

tour('rotation', login('member'), async ({ shot, open, radio }) => {
  await open('roster.service');
  await radio('Pédiatrie').click();
  await shot('roster-second-group');
});
