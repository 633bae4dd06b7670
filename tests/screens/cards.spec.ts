import { login, tour } from './tour';

tour('card', login('member'), async ({ shot, open, testServer, setVisible, text, words }) => {
  await open('common.cardTab');
  await shot('card');
  for (const status of ['requested', 'expired', 'revoked', 'rejected']) {
    const reason = status === 'rejected' ? 'Photo trop sombre' : null;
    await testServer.sql(
      "update cards set status = $1, reject_reason = $2, valid_until = null where member_number = '26-04817'",
      [status, reason],
    );
    await setVisible(true);
    await text(words(`cards.${status}`), true).waitFor();
    await shot(`card-${status}`);
  }
});

tour('card request', login('member', 1), async ({ shot, open }) => {
  await open('common.cardTab');
  await shot('card-request');
});

tour('card desk', login('officer'), async (phone) => {
  const { shot, press, tap, back, all, words, testServer, openOfficerArea, openTab } = phone;
  await openOfficerArea();
  await press('cards.queue');
  await shot('card-queue');
  await tap('Mehdi');
  await shot('card-review');
  await back();
  await back();
  await press('cards.scan');
  await shot('scanner-permission');
  await press('cards.allowCamera');
  await shot('scanner');

  const holder = await openTab(login('member'));
  await holder.tab(words('common.cardTab')).click();
  await all('scan-result')
    .getByRole('img', { name: words('cards.photo') })
    .waitFor();
  await shot('scan-valid');
  await testServer.sql("update cards set status = 'revoked'");
  await press('cards.scanNext');
  await phone.text(words('cards.scan_revoked')).waitFor();
  await shot('scan-invalid');
});
