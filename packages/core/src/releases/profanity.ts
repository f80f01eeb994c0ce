import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, "focker"],
});

/** The list's words that are also names, or ordinary in titles. They count alone, or aimed at someone. */
const AMBIGUOUS = new Set(
  "abo ass cock cum dick dyke hooker negro pussy scat semen sex tit".split(" "),
);
const AIMED_AT_SOMEONE =
  /\b(u|ur|you|you.?re|up your|my|is|are|what|such|stupid|dumb|fat|ugly|sucks?|eat)\W*((an?|big|total)\W+)*$/i;
const INSULTING_ENDING = /^\W?(hole|head|face|hat|wipe|bag|s?uck(er|ing))s?\b/i;

/** Any other match must be a whole word, since it is often a piece of a name: Kinoshita, Fukasaku. */
const UNMISTAKABLE = /fuck|.{6}/i;
const WORD_START = /(^|\P{L})(bull|horse|dog|dip)?$/iu;
const WORD_END = /^([aeo]|t?y|g?ot|er|ed|ing|box|show)?s?($|\P{L})/iu;
/** Shorter ones are names, such as Fu. */
const SHORTEST_WORD = 3;

export function isProfane(text: string): boolean {
  return matcher.getAllMatches(text).some((match) => {
    const before = text.slice(0, match.startIndex);
    const found = text.slice(match.startIndex, match.endIndex + 1);
    const after = text.slice(match.endIndex + 1);
    const startsWord = WORD_START.test(before);
    if (startsWord && INSULTING_ENDING.test(after)) return true;

    const isWholeWord = startsWord && WORD_END.test(after) && found.length >= SHORTEST_WORD;
    const { phraseMetadata } = englishDataset.getPayloadWithPhraseMetadata(match);
    return AMBIGUOUS.has(phraseMetadata?.originalWord ?? "")
      ? found === text || (isWholeWord && AIMED_AT_SOMEONE.test(before))
      : isWholeWord || UNMISTAKABLE.test(found);
  });
}
