import { CalendarScreen } from './calendar';
import { DocumentScreen } from './document';
import { OfferFormScreen } from './offer-form';
import { ProposeExchangeScreen } from './propose-exchange';
import { RequestSwapScreen } from './request-swap';
import { ShiftScreen } from './shift';
import { SwapFormScreen } from './swap-form';

export const memberScreens = {
  Calendar: CalendarScreen,
  Document: DocumentScreen,
  OfferForm: OfferFormScreen,
  ProposeExchange: ProposeExchangeScreen,
  RequestSwap: RequestSwapScreen,
  Shift: ShiftScreen,
  SwapForm: SwapFormScreen,
};
