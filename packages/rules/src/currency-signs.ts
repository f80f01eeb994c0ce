import { CURRENCY_NAMES } from "./currencies";

const CODES = Object.keys(CURRENCY_NAMES);
const DOLLARS = [
  "USD",
  ...CODES.filter((code) => /^(?!US).*(Dollar|Peso|Real|Pataca)/.test(CURRENCY_NAMES[code] ?? "")),
];
const POUNDS = ["GBP", "EGP", "LBP"];

/** What is written beside an amount, and the currencies that it can mean, the likeliest first. */
const SIGNS: Record<string, string[]> = {
  ...Object.fromEntries(CODES.map((code) => [code.toLowerCase(), [code]])),
  $: DOLLARS,
  dollar: DOLLARS,
  a$: ["AUD"],
  c$: ["CAD"],
  r$: ["BRL"],
  nt$: ["TWD"],
  "£": POUNDS,
  pound: POUNDS,
  "€": ["EUR"],
  euro: ["EUR"],
  "¥": ["JPY", "CNY"],
  yen: ["JPY"],
  円: ["JPY"],
  元: ["CNY", "TWD", "HKD", "MOP"],
  "₩": ["KRW"],
  원: ["KRW"],
  "₹": ["INR"],
  "₽": ["RUB"],
  "₺": ["TRY"],
  "₪": ["ILS"],
  "₫": ["VND"],
  "₱": ["PHP"],
  "₴": ["UAH"],
  "₦": ["NGN"],
  "฿": ["THB"],
  kr: ["SEK", "NOK", "DKK", "ISK"],
  fr: ["CHF", "XAF", "XOF", "XPF"],
  rs: ["INR", "PKR", "LKR", "NPR", "MUR"],
  zł: ["PLN"],
  kč: ["CZK"],
  ft: ["HUF"],
  lei: ["RON", "MDL"],
  rm: ["MYR"],
  r: ["ZAR"],
};

// Only known signs count, so that "12k" or "2 for 10" is refused and never read as 12 or 2.
const SYMBOL = "[$£¥€₩₹₽₺₪₫₱₴₦฿円元원]";
const WORD = "(?:kr|fr|rs)\\.?|(?:euro|dollar|pound)s?|zł|kč|ft|lei|rm|r|yen";
const SIGN = `[a-z]{0,3}${SYMBOL}(?:[a-z]{2})?|${CODES.join("|")}|${WORD}`;
const SIGNS_AROUND = new RegExp(`^(${SIGN}) ?(${SIGN})? ?| ?(${SIGN})$`, "gi");

function meaningsOf(sign: string): string[] {
  const known = SIGNS[sign] ?? SIGNS[sign.replace(/[s.]$/, "")];
  if (known) return known;
  // Letters on a symbol name its country: "nz$", "$ca".
  const country = sign.replace(/[^a-z]/g, "").toUpperCase();
  const sharing = SIGNS[sign.replace(/[a-z]/g, "")] ?? [];
  const narrowed = sharing.filter((code) => code.startsWith(country));
  return narrowed.length > 0 ? narrowed : sharing;
}

/** Takes the signs off a lower-case amount. With no sign, `currencies` is empty. */
export function withoutSigns(text: string): { figure: string; currencies: string[] } {
  const signs = [...text.matchAll(SIGNS_AROUND)].flatMap((match) => match.slice(1).filter(Boolean));
  // Of "cad $", the code says more.
  const [currencies = []] = signs.map(meaningsOf).sort((a, b) => a.length - b.length);
  return { figure: text.replace(SIGNS_AROUND, ""), currencies };
}
