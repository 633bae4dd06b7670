import { ActivityFormScreen } from './activity-form';
import { ApplicantScreen } from './applicant';
import { ApplicantsScreen } from './applicants';
import { AssociationFormScreen } from './association-form';
import { CardReviewScreen } from './card-review';
import { CardsScreen } from './cards';
import { DocumentFormScreen } from './document-form';
import { GroupFormScreen } from './group-form';
import { GroupShiftsScreen } from './group-shifts';
import { GroupsScreen } from './groups';
import { ImportScreen } from './import';
import { MemberScreen } from './member';
import { MemberAccountScreen } from './member-account';
import { MemberFormScreen } from './member-form';
import { MembersScreen } from './members';
import { MergeMemberScreen } from './merge-member';
import { MonthTotalsScreen } from './month-totals';
import { MoveMembersScreen } from './move-members';
import { NewsFormScreen } from './news-form';
import { OfficerScreen } from './officer';
import { OfficersScreen } from './officers';
import {
  PublishedActivitiesScreen,
  PublishedDocumentsScreen,
  PublishedNewsScreen,
} from './published';
import { RegisterImportScreen } from './register-import';
import { RegistrationsScreen } from './registrations';
import { ScannerScreen } from './scanner';
import { ShiftFormScreen } from './shift-form';

export const officerScreens = {
  ActivityForm: ActivityFormScreen,
  Applicant: ApplicantScreen,
  Applicants: ApplicantsScreen,
  AssociationForm: AssociationFormScreen,
  CardReview: CardReviewScreen,
  Cards: CardsScreen,
  DocumentForm: DocumentFormScreen,
  GroupForm: GroupFormScreen,
  Groups: GroupsScreen,
  GroupShifts: GroupShiftsScreen,
  Import: ImportScreen,
  Member: MemberScreen,
  MemberAccount: MemberAccountScreen,
  MemberForm: MemberFormScreen,
  Members: MembersScreen,
  MergeMember: MergeMemberScreen,
  MonthTotals: MonthTotalsScreen,
  MoveMembers: MoveMembersScreen,
  NewsForm: NewsFormScreen,
  Officer: OfficerScreen,
  Officers: OfficersScreen,
  PublishedActivities: PublishedActivitiesScreen,
  PublishedDocuments: PublishedDocumentsScreen,
  PublishedNews: PublishedNewsScreen,
  RegisterImport: RegisterImportScreen,
  Registrations: RegistrationsScreen,
  Scanner: ScannerScreen,
  ShiftForm: ShiftFormScreen,
};
