// Random operations of members and officers, with a log of what the servers acknowledged.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { plusDays } from '@tanawub/shared/time';
import { clientFor } from './test-server';

/** `randomValues` are consumed in order. `servers` can change while the workload runs. */
export function createWorkload({ servers, group, members, activities, randomValues }) {
  const acknowledged = { assignments: [], seats: new Set() };
  let randomIndex = 0;
  let importCount = 0;
  let retryCount = 0;

  const pickRandom = (items) =>
    items[randomValues[randomIndex++ % randomValues.length] % items.length];

  /** Repeats the request on random servers until one responds, as the app does. */
  async function sendWithRetry(user, method, path, body?) {
    for (;;) {
      const client = clientFor(pickRandom(servers).url, user.session.token);
      const response = await client[method](path, body).catch(() => undefined);
      if (response && response.status < 500) return response;
      retryCount++;
      await sleep(20);
    }
  }

  const readShifts = async (user) =>
    (await sendWithRetry(user, 'get', `/shifts?groupId=${group.id}`)).body.shifts;

  function recordAssignment({ id, version, assigneeId }) {
    acknowledged.assignments.push({ id, version, assigneeId });
  }

  async function requestSwap(member) {
    const shifts = await readShifts(member);
    const colleague = pickRandom(members.filter((other) => other !== member));
    const listShifts = (user) => shifts.filter((shift) => shift.assigneeId === user.memberId);
    await sendWithRetry(member, 'post', '/swaps', {
      id: randomUUID(),
      toUserId: colleague.id,
      fromShiftId: pickRandom(listShifts(member))?.id,
      toShiftId: pickRandom([undefined, ...listShifts(colleague)])?.id,
    });
  }

  async function respondToSwap(member, action) {
    const { swaps } = (await sendWithRetry(member, 'get', '/swaps')).body;
    const partyField = action === 'cancel' ? 'fromUserId' : 'toUserId';
    const swap = pickRandom(
      swaps.filter((item) => item.status === 'pending' && item[partyField] === member.id),
    );
    if (!swap) return requestSwap(member);

    const response = await sendWithRetry(member, 'post', `/swaps/${swap.id}/${action}`);
    if (!response.ok || action !== 'accept') return;
    const { fromShift, toShift, fromMemberId, toMemberId } = swap;
    recordAssignment({ id: fromShift.id, version: fromShift.version + 1, assigneeId: toMemberId });
    if (toShift)
      recordAssignment({ id: toShift.id, version: toShift.version + 1, assigneeId: fromMemberId });
  }

  async function offerShift(member) {
    const shifts = (await readShifts(member)).filter(
      (shift) => shift.assigneeId === member.memberId,
    );
    await sendWithRetry(member, 'post', '/offers', {
      id: randomUUID(),
      shiftId: pickRandom(shifts)?.id,
    });
  }

  /** Picks the first offer, so that members race for it. Its owner withdraws it. */
  async function closeOffer(member) {
    const [offer] = (await sendWithRetry(member, 'get', '/offers')).body.offers;
    if (!offer) return offerShift(member);

    const action = offer.fromUserId === member.id ? 'withdraw' : 'take';
    const response = await sendWithRetry(member, 'post', `/offers/${offer.id}/${action}`);
    if (!response.ok || action !== 'take') return;
    const { id, version } = offer.shift;
    recordAssignment({ id, version: version + 1, assigneeId: member.memberId });
  }

  async function toggleRegistration(member) {
    const activity = pickRandom(activities);
    const seat = `${activity.id} ${member.id}`;
    const isRegistered = acknowledged.seats.has(seat);
    const response = await sendWithRetry(
      member,
      isRegistered ? 'delete' : 'post',
      `/activities/${activity.id}/register`,
    );
    if (!response.ok) return;
    if (isRegistered) acknowledged.seats.delete(seat);
    else acknowledged.seats.add(seat);
  }

  async function reassignShift(officer) {
    const { id, version } = pickRandom(await readShifts(officer));
    const response = await sendWithRetry(officer, 'patch', `/shifts/${id}`, {
      version,
      assigneeId: pickRandom(members).memberId,
    });
    if (response.ok) recordAssignment(response.body);
  }

  async function importShift(officer) {
    const date = plusDays('2046-01-01', importCount++);
    const { fullName, memberId } = pickRandom(members);
    const fileRows = [
      {
        line: 2,
        date,
        start: '08:00',
        end: '20:00',
        location: `Ward ${date}`,
        memberName: fullName,
      },
    ];
    const draft = { groupId: group.id, fileName: 'roster.csv', fileRows };
    const { basis } = (await sendWithRetry(officer, 'post', '/imports/preview', draft)).body;
    const response = await sendWithRetry(officer, 'post', '/imports', {
      ...draft,
      basis,
      id: randomUUID(),
    });
    if (!response.ok) return;
    const { id } = (await readShifts(officer)).find((shift) => shift.date === date);
    recordAssignment({ id, version: 1, assigneeId: memberId });
  }

  const memberOperations = [
    requestSwap,
    requestSwap,
    offerShift,
    closeOffer,
    toggleRegistration,
    ...['accept', 'accept', 'decline', 'cancel'].map(
      (action) => (member) => respondToSwap(member, action),
    ),
  ];
  const officerOperations = [reassignShift, reassignShift, reassignShift, importShift];

  return {
    acknowledged,
    recordAssignment,
    getRetryCount: () => retryCount,
    runRandomOperation: (user) =>
      pickRandom(user.role === 'officer' ? officerOperations : memberOperations)(user),
  };
}
