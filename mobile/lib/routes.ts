import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardFilter, ReviewedCard } from '@tanawub/shared/cards';
import type { Group } from '@tanawub/shared/members';
import type { NewsKind } from '@tanawub/shared/news';
import type { AccountSummary, GroupInput, MemberWithAccount } from '@tanawub/shared/register';
import type { Shift } from '@tanawub/shared/roster';

export type SwapBox = 'incoming' | 'outgoing';

export type TabRoutes = {
  Home: undefined;
  Roster: undefined;
  /** `swapId` is the id of a request or of an offer. */
  Swaps: { box?: SwapBox; swapId?: string } | undefined;
  Community: { section?: string } | undefined;
  Card: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  Notifications: undefined;
  Access: { creating: boolean } | undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  News: { newsId: string };
  Photos: { imageKeys: string[]; index: number; restricted?: boolean };
  Activity: { activityId: string };
  About: undefined;
  Document: { documentId: string };
  /** `month` and `groupId` locate a shift older than the rosters that the phone keeps. */
  Shift: { shiftId: string; month?: string; groupId?: string };
  /** The message of `previousSwapId` is kept, and that request is cancelled if still pending. */
  RequestSwap: { shiftId: string; previousSwapId?: string };
  /** `memberId` and `returnShiftId` preselect the colleague and their shift. */
  SwapForm: Routes['RequestSwap'] & { memberId?: string; returnShiftId?: string };
  OfferForm: Routes['RequestSwap'];
  /** `memberId` has offered `shiftId` to the group. */
  ProposeExchange: { shiftId: string; memberId: string };
  Calendar: undefined;
  Officer: undefined;
  Applicants: undefined;
  Applicant: { account: AccountSummary };
  Members: { groupId: string } | undefined;
  /** `initialMember` is shown until the record has been fetched. */
  Member: { memberId: string; initialMember?: MemberWithAccount };
  /** `groupId` preselects the group of a new record. */
  MemberForm: { member?: MemberWithAccount; groupId?: string };
  MemberAccount: { memberId: string };
  MergeMember: { member: MemberWithAccount };
  RegisterImport: undefined;
  MoveMembers: undefined;
  Groups: undefined;
  /** `initialValues` fills the form of a new group. */
  GroupForm: { group?: Group; initialValues?: GroupInput };
  Officers: undefined;
  /** With `date`, the month view opens on that day. */
  GroupShifts: { groupId: string; date?: string } | undefined;
  /** `date` preselects the day of a new shift. */
  ShiftForm: { groupId: string; shift?: Shift; date?: string };
  MonthTotals: { groupId: string; month: string };
  Import: undefined;
  Cards: Pick<CardFilter, 'status'> | undefined;
  CardReview: { card: ReviewedCard };
  Scanner: undefined;
  PublishedNews: { kind: NewsKind };
  PublishedActivities: undefined;
  PublishedDocuments: undefined;
  NewsForm: { kind: NewsKind; newsId?: string };
  ActivityForm: { activityId?: string };
  Registrations: { activityId: string };
  DocumentForm: { documentId?: string };
  AssociationForm: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
