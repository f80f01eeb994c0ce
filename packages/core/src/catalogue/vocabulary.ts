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
  ..."thirty forty fifty sixty seventy eighty ninety hundred"
    .split(" ")
    .map((word, at): [string, string] => [word, `${10 * (at + 3)}`]),
  ["versus", "vs"],
  ["xmas", "christmas"],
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
  return SMALL_WORDS.has(commonForm(word)) ? 0.25 : 1;
}

export function isDistinctive(word: string): boolean {
  return wordWeight(word) === 1;
}

/** The numbers that the words from here on spell, by how many they take: "one hundred and one". */
export function numbersSpelt(words: string[]): { digits: string; count: number }[] {
  const numbers: { digits: string; count: number }[] = [];
  let total = 0;
  for (const [at, word] of words.entries()) {
    if (word === "and" && total >= 100) continue;
    const value = Number(COMMON_FORMS.get(word));
    const addsBelow = total % 100 === 0 ? 100 : total % 10 === 0 ? 10 : 0;
    if (value === 100 && total < 10) total = 100 * (total || 1);
    else if (value < addsBelow) total += value;
    else break;
    if (at > 0) numbers.push({ digits: `${total}`, count: at + 1 });
  }
  return numbers;
}

/** A title's initials after any article, with numerals as digits: "lotr…", "mi3". */
export function initialsOf(words: string[]): { initials: string; from: number } {
  const from = Number(ARTICLES.has(words[0] ?? ""));
  const letters = words
    .slice(from)
    .map((word) => (/^[ivx]{2,}$/.test(word) ? commonForm(word) : word)[0]);
  return { initials: letters.join(""), from };
}

/** The index term for initials. Capitals keep it apart from real words, even misspelt ones. */
export function initialsTerm(initials: string): string {
  return initials.slice(0, 3).toUpperCase();
}
