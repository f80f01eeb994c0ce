type Spelling = [word: string, value: number];

function counting(words: string, from = 1, step = 1): Spelling[] {
  return words.split(" ").map((word, at) => [word, from + at * step]);
}

export const CARDINALS = new Map([
  ...counting("one two three four five six seven eight nine ten eleven twelve thirteen fourteen"),
  ...counting("fifteen sixteen seventeen eighteen nineteen", 15),
  ...counting("twenty thirty forty fifty sixty seventy eighty ninety hundred", 20, 10),
]);

export const ORDINALS = new Map([
  ...counting("first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth"),
  ...counting("thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth", 13),
  ...counting("twentieth thirtieth", 20, 10),
  ...counting("erste zweite dritte vierte funfte sechste siebte achte neunte zehnte"),
  ...counting("premiere deuxieme troisieme quatrieme cinquieme sixieme septieme huitieme"),
  ...counting("primera segunda tercera cuarta quinta sexta septima octava novena decima"),
]);

export const ROMAN_NUMERALS = new Map(counting("i ii iii iv v vi vii viii ix x xi xii xiii"));

export const NUMBER_WORDS = new Map([...CARDINALS, ...ORDINALS, ...ROMAN_NUMERALS]);

export interface SpeltNumber {
  digits: string;
  /** How many words spell it. */
  count: number;
}

/** The numbers that two or more words spell from this one on: "one hundred and one" gives 100 and 101. */
export function numbersSpelt(words: string[], from: number): SpeltNumber[] {
  const numbers: SpeltNumber[] = [];
  let total = 0;
  for (let at = from; at < words.length; at += 1) {
    if (words[at] === "and" && total >= 100) continue;
    const value = NUMBER_WORDS.get(words[at] ?? "") ?? Infinity;
    const addsBelow = total % 100 === 0 ? 100 : total % 10 === 0 ? 10 : 0;
    if (value === 100 && total < 10) total = 100 * (total || 1);
    else if (value < addsBelow) total += value;
    else break;
    if (at > from) numbers.push({ digits: `${total}`, count: at - from + 1 });
  }
  return numbers;
}
