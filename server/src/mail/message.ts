/** A labelled value, such as "You give:" and a shift. */
export interface Detail {
  label: string;
  /** The HTML part shows a pair on two lines, the first in bold. */
  value: string | [primary: string, secondary: string];
}

/** A sentence, a panel of details, or a one-time code. All strings are plain text. */
export type Paragraph = string | { details: Detail[]; isHighlighted?: boolean } | { code: string };

export interface EmailMessage {
  subject: string;
  /** The heading of the HTML part. The default is `subject`. */
  heading?: string;
  paragraphs: Paragraph[];
  /** The path of the screen that the message's link opens. The default opens the app as it was. */
  appPath?: string;
}
