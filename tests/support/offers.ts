export async function offerShift(owner, shift, fields = {}) {
  return (await owner.post('/offers', { shiftId: shift.id, ...fields }).expect(201)).body;
}
