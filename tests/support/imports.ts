import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { utils, write } from '@e965/xlsx';

export const samplePath = (name) => fileURLToPath(new URL(`rosters/${name}`, import.meta.url));
export const sample = (name) => readFileSync(samplePath(name));

export const csv = (...rows) => ['date,start,end,location,member_name', ...rows].join('\n');

/** Builds a workbook from `{ name: rows }`. `merges` are ranges of the first sheet. */
export function createWorkbook(sheets, { merges = [], bookType = 'xlsx', ...properties } = {}) {
  const workbook = { ...utils.book_new(), Workbook: properties };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  workbook.Sheets[workbook.SheetNames[0]]['!merges'] = merges.map(utils.decode_range);
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

export const getVerdicts = ({ rows }) => rows.map((row) => row.outcome ?? row.problems.join());

/** The group that the sample files were written for. */
export async function sampleGroup(testServer, { numbered = true } = {}) {
  const group = await testServer.group('Group B');
  const amina = await testServer.member(group, 'Amina Benali');
  const youssef = await testServer.member(group, 'Youssef El Idrissi');
  const helene = await testServer.member(group, 'Hélène Traoré');
  const namesakes = [
    await testServer.record(group, 'Mohamed Alaoui', {
      memberNumber: numbered ? '21-00958' : null,
      memberStatus: 'assistant',
    }),
    await testServer.record(group, 'Mohamed Alaoui', {
      memberNumber: numbered ? '25-03102' : null,
    }),
  ];
  for (const name of ['أحمد بن عيسى', 'فاطمة الزهراء']) await testServer.record(group, name);
  const officer = await testServer.officer();
  return { group, amina, youssef, helene, namesakes, officer, ...importerFor(officer, group) };
}

/** The calls that the import screen makes. */
export function importerFor(officer, { id: groupId }) {
  const upload = (content, name = 'roster.csv', options = {}) =>
    officer
      .post('/imports/preview')
      .field({ groupId, ...options })
      .attach('file', Buffer.from(content), name);

  async function preview(content, choices?) {
    const { body } = await upload(content).expect(200);
    if (!choices) return body;
    const { fileName, fileRows } = body;
    return (
      await officer.post('/imports/preview', { groupId, fileName, fileRows, choices }).expect(200)
    ).body;
  }

  const confirm = ({ fileName, fileRows, basis }, choices?, id?) =>
    officer.post('/imports', { id, groupId, fileName, fileRows, basis, choices });

  const importFile = async (content, choices?) =>
    (await confirm(await preview(content, choices), choices).expect(201)).body;

  const roster = async () => (await officer.get(`/shifts?groupId=${groupId}`)).body.shifts;

  return { upload, preview, confirm, importFile, roster };
}
