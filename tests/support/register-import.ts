export const createRegisterCsv = (...lines) =>
  Buffer.from(['name,number,status,group', ...lines].join('\n'));

export const readRegisterFile = (officer, file) =>
  officer.post('/members/import/read').attach('file', file, 'register');

/** Previews `file`. `getAnswer` answers each open question, or leaves it open with undefined. */
export async function previewRegister(officer, file, getAnswer = (_question) => undefined) {
  const { fileRows } = (await readRegisterFile(officer, file).expect(200)).body;
  const answers = {};
  while (true) {
    const { body } = await officer
      .post('/members/import/preview', { fileRows, answers })
      .expect(200);
    const newAnswers = body.questions
      .filter((question) => !question.isAnswered)
      .map((question) => [question.id, getAnswer(question)])
      .filter(([id, answer]) => answer !== answers[id]);
    if (newAnswers.length === 0)
      return { ...body, input: { fileRows, answers, basis: body.basis } };
    Object.assign(answers, Object.fromEntries(newAnswers));
  }
}

export async function importRegister(officer, file, getAnswer?) {
  const preview = await previewRegister(officer, file, getAnswer);
  await officer.post('/members/import', preview.input).expect(204);
  return preview;
}
