import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { sessions, users } from '@tanawub/server/db/schema/accounts';
import { groups, members } from '@tanawub/server/db/schema/members';
import { openSession } from '@tanawub/server/services/accounts/sessions';
import { addDerivedColumns } from '@tanawub/server/services/members/search';
import { storeShifts } from '@tanawub/server/services/roster/store';
import { writeRoster } from '@tanawub/server/services/roster/write';

export const PASSWORD = 'a long test password';
const passwordHash = hash(PASSWORD);

export const codeIn = (mail) => mail.text.match(/^\d{6}$/m)[0];

/** Puts groups, people and shifts straight into a test server's database. */
export function createBuilders(context, clientFor) {
  const insert = async (table, values) =>
    (await context.db.insert(table).values(values).returning())[0];
  let accounts = 0;
  const groupCountsByName = {};

  /** Tests that share a server can repeat `name`. */
  function group(name = 'Group A') {
    const duplicateIndex = groupCountsByName[name] ?? 0;
    groupCountsByName[name] = duplicateIndex + 1;
    return insert(groups, { name, service: 'Cardiology', hospital: 'CHU El Amel', duplicateIndex });
  }

  const record = (inGroup, fullName, more = {}) =>
    insert(
      members,
      addDerivedColumns({ groupId: inGroup.id, fullName, memberStatus: 'resident', ...more }),
    );

  /** A signed-in user: their fields, their token, and methods that call the API as them. */
  async function account(fields = {}) {
    const { id } = await insert(users, {
      email: `user${++accounts}@example.org`,
      emailConfirmed: true,
      passwordHash: await passwordHash,
      locale: 'en',
      createdAt: context.clock().toISOString(),
      ...fields,
    });
    const session = await openSession(context, id);
    // The session stays valid however far a test moves the clock.
    await context.db
      .update(sessions)
      .set({ lastUsedAt: '2100-01-01T00:00:00Z' })
      .where(eq(sessions.userId, id));
    return { ...session.user, session, ...clientFor(session.token) };
  }

  async function member(inGroup, fullName, fields = {}) {
    const { id: memberId } = await record(inGroup, fullName);
    return account({ memberId, role: 'member', status: 'active', ...fields });
  }

  const officer = () => account({ role: 'officer', status: 'active', fullName: 'Olfa Officer' });

  /** Creates a pending account with a confirmed address and a submitted profile. */
  const createApplicant = (fullName, claimedGroup?) =>
    account({
      fullName,
      groupId: claimedGroup?.id,
      hospital: 'CHU El Amel',
      service: 'Cardiologie',
    });

  async function shifts(inGroup, list) {
    const usual = {
      groupId: inGroup.id,
      start: '08:00',
      end: '20:00',
      location: 'Emergency',
      cancelled: false,
    };
    const changes = list.map((values) => ({ after: { id: randomUUID(), ...usual, ...values } }));
    const stored = await writeRoster(context, inGroup.id, (write) => storeShifts(write, changes));
    return stored.map(({ after }) => after);
  }

  /** A shift for a user or a member record, by default in their own group. */
  async function shift(assignee, date, { groupId = assignee.groupId, ...more } = {}) {
    const [made] = await shifts({ id: groupId }, [
      { assigneeId: assignee.memberId ?? assignee.id, date, ...more },
    ]);
    return made;
  }

  /** Three colleagues with a shift each, and an officer. */
  async function createGroupFixture() {
    const team = await group();
    const amina = await member(team, 'Amina Benali');
    const bilal = await member(team, 'Bilal Toumi');
    const chaima = await member(team, 'Chaïma Ferhat');
    return {
      group: team,
      amina,
      bilal,
      chaima,
      officer: await officer(),
      aminaShift: await shift(amina, '2027-02-15'),
      bilalShift: await shift(bilal, '2027-02-18', {
        start: '20:00',
        end: '08:00',
        location: 'Intensive care',
      }),
      chaimaShift: await shift(chaima, '2027-02-21'),
    };
  }

  return {
    group,
    record,
    account,
    member,
    officer,
    createApplicant,
    shift,
    shifts,
    createGroupFixture,
  };
}

export const askSwap = (from, shift, to, theirs?, more = {}) =>
  from.post('/swaps', { toUserId: to.id, fromShiftId: shift.id, toShiftId: theirs?.id, ...more });

export async function swapShifts(from, shift, to, theirs?) {
  const { body } = await askSwap(from, shift, to, theirs).expect(201);
  await to.post(`/swaps/${body.id}/accept`).expect(200);
  return body;
}
