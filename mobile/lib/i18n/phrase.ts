type Forms<Form extends string> = Record<Form, string>;

/** A text in the three languages. One that counts has each of its language's plural forms. */
export type Phrase =
  | { en: string; fr: string; ar: string }
  | {
      en: Forms<'one' | 'other'>;
      fr: Forms<'one' | 'other'>;
      /** `few` is 3–10. `other` also serves for 11–99 and for zero, unless they are given. */
      ar: Forms<'one' | 'two' | 'few' | 'other'> & Partial<Forms<'zero' | 'many'>>;
    };

export type Phrases<Key extends string = string> = Record<Key, Phrase>;
