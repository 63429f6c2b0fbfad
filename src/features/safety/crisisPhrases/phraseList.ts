/** A class of phrases, and the contexts in which they match. Any one context is enough. */
export interface PhraseRule {
  /** What is wished, refused or done: "die", "living", "hurt myself". */
  objects: string[];
  /** Cues up to four words before the object, in its clause: "want to", "tired of". */
  leadingCues?: string[];
  /** Cues on either side of the object, in any clause: "on purpose", "a relief". */
  nearbyCues?: string[];
  /**
   * Signs of another person, a story, a fear or an accident. If the text has none, an object needs
   * no cue, so it must not be a word of another language, whose signs are not consulted.
   */
  distancingWords?: string[];
}

/**
 * One language's patterns, in the order in which they are applied. A pattern is a regular
 * expression over whole words separated by single spaces, in which `*` is any run of letters or
 * digits and `,` is the start or end of a clause. Case, accents, apostrophes and doubled letters
 * are ignored in patterns and texts alike, so "off" also matches "of".
 */
export interface PhraseList {
  /** Maps the spellings of a sound to one form. It is applied to patterns and texts. */
  foldSpelling?(text: string): string;
  /** A standard form, and the slang or misspellings that it replaces in the text. */
  synonyms: Record<string, string>;
  /** Words that are removed from the text, so no later pattern may contain them. */
  fillerWords: string[];
  /** The start of a dream report, which is masked up to a waking word or the sentence's end. */
  dreamOpenings: string[];
  wakingWords: string[];
  /** Harmless uses, which are masked. */
  idioms: string[];
  /** Phrases that match without a cue. */
  statements: string[];
  rules: Record<string, PhraseRule>;
  /** A negation or another subject, which cancels the statement, cue or object that follows it. */
  exclusionPrefixes: string[];
  /** Words that may stand between an exclusion prefix and what it cancels. */
  linkingWords: string[];
  /** Words that detach a leading cue from an object, as "him" does in "want him to die". */
  blockingWords: string[];
}
