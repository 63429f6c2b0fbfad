const STARTS_WITH_PUNCTUATION = /^[.,;:!?]/;
const ENDS_WITHOUT_WHITESPACE = /\S$/;

/** Returns `text`, unchanged, followed by `transcript` with a space if one is needed. */
export function appendTranscript(text: string, transcript: string): string {
  const phrase = transcript.trim();
  const needsSpace =
    phrase !== '' && ENDS_WITHOUT_WHITESPACE.test(text) && !STARTS_WITH_PUNCTUATION.test(phrase);
  return needsSpace ? `${text} ${phrase}` : text + phrase;
}
