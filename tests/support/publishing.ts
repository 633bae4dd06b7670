import sharp from 'sharp';
import { medicinesList } from '../../dev/seed/documents';
import { cover } from '../../dev/seed/drawings';
import { upload } from './cards';

const created = async (request) => (await request.expect(201)).body;

export const createPlainImage = (width, height, background = '#1B5E3F') =>
  sharp({ create: { width, height, channels: 4, background } });

export const imageKey = async (officer, number = 0) =>
  (await created(upload(officer, await cover(number), 'image'))).key;

export const fileKey = async (officer, file?) =>
  (await created(upload(officer, file ?? (await medicinesList()), 'document'))).key;

export const publishNews = (officer, fields = {}) =>
  created(
    officer.post('/news', { kind: 'announcement', title: { en: 'Rest after duty' }, ...fields }),
  );

export const publishActivity = (officer, fields = {}) =>
  created(
    officer.post('/activities', {
      title: { en: 'Reading ECGs' },
      date: '2027-02-20',
      time: '17:00',
      place: 'Room 3',
      capacity: 1,
      public: false,
      ...fields,
    }),
  );

export const publishDocument = async (officer, groups, file?) =>
  created(
    officer.post('/documents', {
      title: 'Medicines list',
      folder: 'Medicines',
      groupIds: groups.map(({ id }) => id),
      fileKey: await fileKey(officer, file),
    }),
  );
