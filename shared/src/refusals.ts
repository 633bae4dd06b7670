import { accountRefusals } from './refusals/accounts';
import { cardRefusals } from './refusals/cards';
import { commonRefusals } from './refusals/common';
import { importRefusals } from './refusals/imports';
import { mediaRefusals } from './refusals/media';
import { memberRefusals } from './refusals/members';
import { publishingRefusals } from './refusals/publishing';
import { rosterRefusals } from './refusals/roster';
import { swapRefusals } from './refusals/swaps';

/** Each way in which the API says no: its HTTP status and its English sentence. */
const refusals = {
  ...commonRefusals,
  ...accountRefusals,
  ...memberRefusals,
  ...rosterRefusals,
  ...swapRefusals,
  ...importRefusals,
  ...cardRefusals,
  ...mediaRefusals,
  ...publishingRefusals,
} satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof refusals;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(refusals, code);

/** Thrown by the server's services, and thrown again in the app when the answer arrives. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    /** Fills the sentence's `{{blanks}}`, here and in the app's translations. */
    readonly details?: Record<string, unknown>,
  ) {
    const [status, sentence] = refusals[code];
    super(sentence.replace(/{{(\w+)}}/g, (_, name: string) => String(details?.[name])));
    this.status = status;
  }
}

export function isRefusal(error: unknown, code?: RefusalCode): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}
