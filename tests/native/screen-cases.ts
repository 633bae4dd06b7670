// For each screen: its `params`, and what it shows of the sample association. That is `text`, the
// `value` of a field, the `label` of a view, or the phrase `phraseKey` on a screen that reads no data.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readIn } from '@tanawub/shared/localized';
import { getActivities } from '@/lib/api/activities';
import { getCards } from '@/lib/api/cards';
import { getDocuments } from '@/lib/api/documents';
import { getMember } from '@/lib/api/members';
import { getNews } from '@/lib/api/news';
import { getOffers } from '@/lib/api/offers';
import { getOwnShifts, getRoster } from '@/lib/api/roster';
import { getApplicants } from '@/lib/api/users';
import viewerPage from '@/viewer/viewer.html';
import activities from '../../dev/seed/activities.json';
import association from '../../dev/seed/association.json';
import { locale } from './app';

async function loadNews(api, kind) {
  const [item] = await getNews(api, { kind });
  return { ...item, title: readIn(item.title, locale) };
}

async function loadActivity(api) {
  const [{ title, attendees }] = activities;
  const activity = (await getActivities(api)).find((item) => item.title.fr === title.fr);
  return { ...activity, attendees, title: readIn(activity.title, locale) };
}

/** jest-expo's in-memory file system does not contain the app's assets. */
async function writeViewerAsset() {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  new File(localUri ?? uri).create({ intermediates: true });
}

const loadDocument = async (api) => (await getDocuments(api))[0];

async function loadShiftCase(api) {
  const { id, location } = (await getOwnShifts(api)).shifts.at(-1);
  return { params: { shiftId: id }, text: location };
}

export const screenCases = {
  Access: () => ({ phraseKey: 'account.password' }),
  Profile: () => ({ value: 'Ines Rahmani' }),

  Home: async (api) => ({ text: (await loadNews(api, 'announcement')).title }),
  Roster: async (api) => ({ text: (await getOwnShifts(api)).shifts[0].location }),
  Swaps: () => ({ text: 'Ma sœur se marie' }),
  Community: async (api) => ({ text: (await loadDocument(api)).title }),
  Card: () => ({ text: '26-04817' }),
  Settings: (_api, user) => ({ text: user.fullName }),
  Notifications: () => ({ text: 'Sara Lahlou' }),
  DeleteAccount: () => ({ phraseKey: 'deletion.recordText' }),
  About: () => ({ text: association.email }),
  Calendar: () => ({ phraseKey: 'calendar.sync' }),
  async News(api) {
    const { id, title } = await loadNews(api, 'gallery');
    return { params: { newsId: id }, text: title };
  },
  async Photos(api) {
    const { imageKeys } = await loadNews(api, 'gallery');
    return { params: { imageKeys, index: 0 }, text: String(imageKeys.length) };
  },
  async Activity(api) {
    const { id, title } = await loadActivity(api);
    return { params: { activityId: id }, text: title };
  },
  async Document(api) {
    const { id, title } = await loadDocument(api);
    await writeViewerAsset();
    return { params: { documentId: id }, label: title };
  },
  Shift: loadShiftCase,
  RequestSwap: loadShiftCase,
  SwapForm: loadShiftCase,
  OfferForm: loadShiftCase,
  async ProposeExchange(api, user) {
    const offer = (await getOffers(api)).offers.find(({ fromUserId }) => fromUserId !== user.id);
    return {
      params: { shiftId: offer.shiftId, memberId: offer.fromMemberId },
      text: offer.fromName,
    };
  },

  Officer: () => ({ phraseKey: 'cards.scan' }),
  Applicants: () => ({ text: 'Othmane Sefrioui' }),
  Members: () => ({ text: 'Adam Berrada' }),
  Member: (_api, { memberId, fullName }) => ({ params: { memberId }, text: fullName }),
  MemberAccount: (_api, { memberId, email }) => ({ params: { memberId }, text: email }),
  MoveMembers: () => ({ phraseKey: 'register.sourceGroup' }),
  Groups: () => ({ text: 'Pédiatrie' }),
  GroupForm: () => ({ phraseKey: 'register.groupName' }),
  Officers: (_api, user) => ({ text: user.fullName }),
  GroupShifts: () => ({ text: 'Urgences' }),
  Import: () => ({ phraseKey: 'imports.acceptedFiles' }),
  RegisterImport: () => ({ phraseKey: 'registerImport.formats' }),
  Cards: () => ({ text: 'Mehdi Trabelsi' }),
  Scanner: () => ({ phraseKey: 'cards.allowCamera' }),
  PublishedActivities: async (api) => ({ text: (await loadActivity(api)).title }),
  PublishedDocuments: async (api) => ({ text: (await loadDocument(api)).title }),
  AssociationForm: () => ({ value: association.email }),
  async Applicant(api) {
    const [account] = await getApplicants(api, {});
    return { params: { account }, text: account.email };
  },
  async MemberForm(api, user) {
    return { params: { member: await getMember(api, user.memberId) }, value: user.fullName };
  },
  async MergeMember(api, user) {
    return { params: { member: await getMember(api, user.memberId) }, text: user.fullName };
  },
  async ShiftForm(api, { groupId }) {
    const shift = (await getRoster(api, { groupId })).shifts.at(-1);
    return { params: { groupId, shift }, value: shift.location };
  },
  async MonthTotals(api, { groupId }) {
    const { date } = (await getRoster(api, { groupId })).shifts.at(-1);
    return { params: { groupId, month: date.slice(0, 7) }, phraseKey: 'manageShifts.nights' };
  },
  async CardReview(api) {
    const [card] = await getCards(api, {});
    return { params: { card }, text: card.holder.fullName };
  },
  async PublishedNews(api) {
    return { params: { kind: 'event' }, text: (await loadNews(api, 'event')).title };
  },
  async NewsForm(api) {
    const { id, title } = await loadNews(api, 'gallery');
    return { params: { kind: 'gallery', newsId: id }, value: title };
  },
  async ActivityForm(api) {
    const { id, place } = await loadActivity(api);
    return { params: { activityId: id }, value: place };
  },
  async Registrations(api) {
    const { id, attendees } = await loadActivity(api);
    return { params: { activityId: id }, text: attendees.toSorted()[0] };
  },
  async DocumentForm(api) {
    const { id, title } = await loadDocument(api);
    return { params: { documentId: id }, value: title };
  },
};
