const NUMBER_SPELLINGS = [
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty",
  "i ii iii iv v vi vii viii ix x xi xii xiii",
  "first second third fourth fifth sixth seventh eighth ninth tenth",
];

/** Each spelling, and the one form under which its variants meet. */
const COMMON_FORMS = new Map<string, string>([
  ...NUMBER_SPELLINGS.flatMap((spellings) =>
    spellings.split(" ").map((word, at): [string, string] => [word, `${at + 1}`]),
  ),
  ["versus", "vs"],
  ["pt", "part"],
  ["volume", "vol"],
  ["ep", "episode"],
  ["doctor", "dr"],
  ["drive", "dr"],
  ["mister", "mr"],
  ["saint", "st"],
  ["street", "st"],
  ["brothers", "bros"],
  ["n", "and"],
]);

const ARTICLES = new Set(["the", "a", "an"]);
const SMALL_WORDS = new Set(
  "and of in on at to for with from or vs part vol chapter episode movie film".split(" "),
);

/** "II", "two" and "2nd" all give "2". Most words are their own common form. */
export function commonForm(word: string): string {
  return COMMON_FORMS.get(word) ?? /^(\d+)(?:st|nd|rd|th)$/.exec(word)?.[1] ?? word;
}

/** How much it matters that a word is missing: people drop and add the small ones freely. */
export function wordWeight(word: string): number {
  if (ARTICLES.has(word)) return 0.1;
  return SMALL_WORDS.has(word) ? 0.25 : 1;
}

export function isTelling(word: string): boolean {
  return wordWeight(word) === 1;
}
