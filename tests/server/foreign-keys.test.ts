// A new foreign key to `members` or `groups` fails here until merging and deleting handle it.
import { describe, expect } from 'vitest';
import {
  importBatches,
  importRowChoices,
  importSpellings,
  importTemplates,
} from '@tanawub/server/db/schema/imports';
import { writeRoster } from '@tanawub/server/services/roster/write';
import { askSwap } from '../support/builders';
import { offerShift } from '../support/offers';
import { publishDocument } from '../support/publishing';
import { outcome, sharedServerTest } from '../support/server-test';

const NOW = '2027-02-10T09:00:00Z';

const test = sharedServerTest.extend({
  async fixture({ testServer }, provide) {
    const insert = (table, values) => testServer.context.db.insert(table).values(values);
    await provide({ ...(await testServer.createGroupFixture()), testServer, insert });
  },
});

const spellingValues = {
  nameKey: 'a benali',
  spelling: 'A. Benali',
  candidateIds: [],
  createdAt: NOW,
};

async function reassignShift({ testServer, group, amina, officer }) {
  const record = await testServer.record(group, 'Tarek Ziani');
  const shift = await testServer.shift(record, '2027-02-25');
  await officer.patch(`/shifts/${shift.id}`, { assigneeId: amina.memberId }).expect(200);
  return record.id;
}

async function unlinkAfterSwap({ amina, aminaShift, bilal, officer }, user) {
  await askSwap(amina, aminaShift, bilal).expect(201);
  await officer.post(`/users/${user.id}/unlink`).expect(200);
  return user.memberId;
}

/**
 * By referring column. `createReference` returns the id of a record that the column refers to. By
 * default a merge moves the reference, and a deletion is refused.
 */
const memberReferences = {
  'import_spellings.member_id': {
    isDeletable: true,
    async createReference({ testServer, group, insert }) {
      const { id } = await testServer.record(group, 'Tarek Ziani');
      await insert(importSpellings, { ...spellingValues, groupId: group.id, memberId: id });
      return id;
    },
  },
  'offers.from_member_id': {
    async createReference({ amina, aminaShift, officer }) {
      await offerShift(amina, aminaShift);
      await officer.post(`/users/${amina.id}/unlink`).expect(200);
      return amina.memberId;
    },
  },
  'released_shifts.member_id': { createReference: reassignShift },
  'shifts.assignee_id': {
    async createReference({ testServer, group }) {
      const record = await testServer.record(group, 'Tarek Ziani');
      return (await testServer.shift(record, '2027-02-25')).assigneeId;
    },
  },
  'swaps.from_member_id': { createReference: (fixture) => unlinkAfterSwap(fixture, fixture.amina) },
  'swaps.to_member_id': { createReference: (fixture) => unlinkAfterSwap(fixture, fixture.bilal) },
  'takeovers.first_assignee_id': { createReference: reassignShift },
  'takeovers.previous_assignee_id': { createReference: reassignShift },
  'users.member_id': { blocksMerge: true, createReference: ({ amina }) => amina.memberId },
};

/** By referring column. `createReference` makes the column refer to the empty group `groupId`. */
const groupReferences = {
  'group_revisions.group_id': {
    isDeletable: true,
    createReference: ({ testServer }, groupId) =>
      writeRoster(testServer.context, groupId, async () => {}),
  },
  'import_batches.group_id': {
    createReference: ({ insert }, groupId) =>
      insert(importBatches, {
        groupId,
        fileName: 'roster.csv',
        rowCount: 0,
        added: 0,
        changed: 0,
        cancelled: 0,
        createdAt: NOW,
      }),
  },
  'import_row_choices.group_id': {
    isDeletable: true,
    createReference: ({ insert }, groupId) =>
      insert(importRowChoices, { groupId, rowKey: '1', choice: {} }),
  },
  'import_spellings.group_id': {
    isDeletable: true,
    createReference: ({ insert }, groupId) =>
      insert(importSpellings, { ...spellingValues, groupId }),
  },
  'import_templates.group_id': {
    isDeletable: true,
    createReference: ({ insert }, groupId) =>
      insert(importTemplates, {
        groupId,
        layout: 'list',
        labelKeys: [],
        choices: {},
        updatedAt: NOW,
      }),
  },
  'members.group_id': {
    createReference: ({ testServer }, id) => testServer.record({ id }, 'Tarek Ziani'),
  },
  'offers.group_id': {
    async createReference({ testServer, amina, aminaShift }, groupId) {
      const { id } = await offerShift(amina, aminaShift);
      await testServer.sql('update offers set group_id = $1 where id = $2', [groupId, id]);
    },
  },
  'shifts.group_id': {
    createReference: ({ testServer, amina }, groupId) =>
      testServer.shift(amina, '2027-02-25', { groupId }),
  },
  'swaps.group_id': {
    async createReference({ testServer, amina, aminaShift, bilal }, groupId) {
      const { body } = await askSwap(amina, aminaShift, bilal).expect(201);
      await testServer.sql('update swaps set group_id = $1 where id = $2', [groupId, body.id]);
    },
  },
  'users.group_id': {
    createReference: ({ testServer }, id) => testServer.createApplicant('Tarek Ziani', { id }),
  },
};

async function countReferences(testServer, reference, id) {
  const [table, column] = reference.split('.');
  return (await testServer.sql(`select from ${table} where ${column} = $1`, [id])).length;
}

test.for([
  ['members', memberReferences],
  ['groups', groupReferences],
])('every foreign key to %s has a case', async ([table, references], { testServer }) => {
  const rows = await testServer.sql(
    `select conrelid::regclass || '.' || attname as reference
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
     where contype = 'f' and confrelid = $1::regclass`,
    [table],
  );
  expect(Object.keys(references).sort()).toEqual(rows.map((row) => row.reference).sort());
});

describe.for(Object.entries(memberReferences))(
  '%s',
  ([reference, { createReference, blocksMerge, isDeletable }]) => {
    test(blocksMerge ? 'blocks a merge' : 'moves in a merge', async ({ testServer, fixture }) => {
      const sourceId = await createReference(fixture);
      const { id: intoId } = await testServer.record(fixture.group, 'Tarek Ziani');
      await fixture.officer
        .post(`/members/${sourceId}/merge`, { intoId })
        .expect(blocksMerge ? 409 : 200);
      expect(await countReferences(testServer, reference, blocksMerge ? sourceId : intoId)).toBe(1);
    });

    test(isDeletable ? 'is deleted with its record' : 'blocks a deletion', async ({ fixture }) => {
      const response = await fixture.officer.delete(`/members/${await createReference(fixture)}`);
      expect(outcome(response)).toBe(isDeletable ? '204' : '409 member_in_use');
    });
  },
);

describe.for(Object.entries(groupReferences))(
  '%s',
  ([reference, { createReference, isDeletable }]) => {
    test(
      isDeletable ? 'is deleted with its group' : 'blocks a deletion',
      async ({ testServer, fixture }) => {
        const { id } = await testServer.group('Group B');
        await createReference(fixture, id);
        expect(await countReferences(testServer, reference, id)).toBe(1);
        expect(outcome(await fixture.officer.delete(`/groups/${id}`))).toBe(
          isDeletable ? '204' : '409 group_in_use',
        );
      },
    );
  },
);

test('a document, which has no foreign key, blocks the deletion of its group', async ({
  testServer,
  fixture: { officer },
}) => {
  const group = await testServer.group('Group B');
  await publishDocument(officer, [group]);
  expect(outcome(await officer.delete(`/groups/${group.id}`))).toBe('409 group_in_use');
});
