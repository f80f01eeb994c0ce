/** Letters that Unicode does not decompose into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ı: "i",
};

const LEADING_ARTICLE = /^(the|an?) /;
/** Most titles have none of these, and skip the slow Unicode steps. */
const NEEDS_FOLDING = /[^ -~]|['`&]/;

/** A title's words without case, accents or punctuation: "Léon: The Pro" gives leon, the, pro. */
export function titleWords(title: string): string[] {
  if (!NEEDS_FOLDING.test(title)) return title.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const plain = title
    .replace(/['’‘`´ʼ™®]/g, "")
    .replace(/[²³¼½¾⅓]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/&/g, " and ");
  return plain.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
}

/** The words run together, so that "spiderman", "Spider-Man" and "spider man" are one key. */
export function titleKey(title: string): string {
  return titleWords(title).join("");
}

/** Compare these with `<`: no leading article, case or accents, and 9 comes before 10. */
export function titleSortKey(title: string): string {
  return titleWords(title.replace(/(\d),(?=\d{3}\b)/g, "$1"))
    .join(" ")
    .replace(LEADING_ARTICLE, "")
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

const sortKeys = new WeakMap<object, string>();

/** The sort key of an item's or a work's title, worked out once. An edit makes a new object. */
export function sortKeyOf(titled: { title: string }): string {
  let key = sortKeys.get(titled);
  if (key === undefined) sortKeys.set(titled, (key = titleSortKey(titled.title)));
  return key;
}
