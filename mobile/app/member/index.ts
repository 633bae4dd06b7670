import { CalendarScreen } from './calendar';
import { DocumentScreen } from './document';
import { RequestSwapScreen } from './request-swap';
import { ShiftScreen } from './shift';

export const memberScreens = {
  Calendar: CalendarScreen,
  Document: DocumentScreen,
  RequestSwap: RequestSwapScreen,
  Shift: ShiftScreen,
};
