import { ActivityFormScreen } from './activity-form';
import { ApplicantScreen } from './applicant';
import { ApplicantsScreen } from './applicants';
import { AssociationFormScreen } from './association-form';
import { CardReviewScreen } from './card-review';
import { CardsScreen } from './cards';
import { DocumentFormScreen } from './document-form';
import { GroupShiftsScreen } from './group-shifts';
import { ImportScreen } from './import';
import { NewsFormScreen } from './news-form';
import { OfficerScreen } from './officer';
import {
  PublishedActivitiesScreen,
  PublishedDocumentsScreen,
  PublishedNewsScreen,
} from './published';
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
  GroupShifts: GroupShiftsScreen,
  Import: ImportScreen,
  NewsForm: NewsFormScreen,
  Officer: OfficerScreen,
  PublishedActivities: PublishedActivitiesScreen,
  PublishedDocuments: PublishedDocumentsScreen,
  PublishedNews: PublishedNewsScreen,
  Registrations: RegistrationsScreen,
  Scanner: ScannerScreen,
  ShiftForm: ShiftFormScreen,
};
