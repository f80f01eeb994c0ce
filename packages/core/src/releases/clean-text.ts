import type { Work } from "@shelf/rules/contents";
import { titleKey } from "@shelf/rules/title-key";

import { isProfane } from "./profanity";

const UNPRINTABLE = /[\p{C}\p{Zl}\p{Zp}]/u;
const LINK =
  /:\/\/|\bwww\.|[a-z\d]\.(com|net|org|info|biz|io|co|uk|us|ca|au|eu|de|fr|es|it|nl|ch|pl|se|jp|ru|cn|cc|tv|me|ly|gg|app|xyz|shop|store|site|online|link|top)\b|[a-z]\.[a-z]{2,}\//i;

/** Shops and labels that sell editions of their own, which are often named after their address. */
const SHOPS =
  `amazon arrowfilms arrowvideo asda barnesandnoble bestbuy blockbuster blufans bn bol cdiscount cdon
  costco criterion deepdiscount diabolikdvd disneymovieclub ebay ezydvd filmarena fnac futureshop fye gruv hmv
  jbhifi kimchidvd kinolorber mantalab mediamarkt mueller orbitdvd play sainsburys samsclub saturn shoutfactory
  target tcm tesco thalia vinegarsyndrome walmart wbshop yesasia zavvi`.split(/\s+/);
/** Only the bare address: with anything before it or a path after it, it is a link. */
const SHOP_ADDRESS = new RegExp(
  String.raw`(?<![\w./@-])(${SHOPS.join("|")})\.(com?\.[a-z]{2}|com|[a-z]{2})(?![\w-]*[./]\S|\w)`,
  "gi",
);

/** Printable, with no link or abuse. A word of the movie database's own titles is neither. */
export function isCleanText(
  text: string,
  knownWorks: readonly Pick<Work, "title">[] = [],
): boolean {
  const ofTitles = new Set(knownWorks.flatMap(({ title }) => title.split(" ").map(titleKey)));
  const rest = text
    .split(" ")
    .filter((word) => !ofTitles.has(titleKey(word)))
    .join(" ");
  return (
    !UNPRINTABLE.test(text) && !LINK.test(rest.replace(SHOP_ADDRESS, "$1")) && !isProfane(rest)
  );
}

export function ifClean(
  text: string | null | undefined,
  knownWorks?: readonly Work[],
): string | null {
  return text && isCleanText(text, knownWorks) ? text : null;
}
