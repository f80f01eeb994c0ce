import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, "focker"],
});

/** The list's words that are also people's names, or ordinary in titles. */
const AMBIGUOUS = new Set(
  "abo ass cock cum dick dyke hooker negro pussy scat semen sex tit".split(" "),
);
const AIMED_AT_SOMEONE =
  /\b(u|ur|you|you.?re|up your|my|is|are|what|such|stupid|dumb|fat|ugly|sucks?|eat)\W*((an?|big|total)\W+)*$/i;
const INSULTING_ENDING = /^\W?(hole|head|face|hat|wipe|suck(er|ing))s?\b/i;

/** A match shorter than this is often a piece of another word, as in Kinoshita or Fukasaku. */
const UNMISTAKABLE_LENGTH = 6;
const WORD_START = /(^|\P{L})(mother|mutha|bull|horse|dog|dip|cluster)?$/iu;
const WORD_END = /^([aeoy]|ty|g?ot|er|ed|ing?|off|you|bag|tard)?s?($|\P{L})/iu;

export function isProfane(text: string): boolean {
  return matcher.getAllMatches(text).some((match) => {
    const [before, after] = [text.slice(0, match.startIndex), text.slice(match.endIndex + 1)];
    const startsWord = WORD_START.test(before);
    if (startsWord && INSULTING_ENDING.test(after)) return true;

    const isWholeWord = startsWord && WORD_END.test(after);
    const { phraseMetadata } = englishDataset.getPayloadWithPhraseMetadata(match);
    return AMBIGUOUS.has(phraseMetadata?.originalWord ?? "")
      ? isWholeWord && AIMED_AT_SOMEONE.test(before)
      : isWholeWord || match.matchLength >= UNMISTAKABLE_LENGTH;
  });
}
