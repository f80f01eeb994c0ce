// Headings in English, French, German and Spanish, written without spaces, accents or marks.
import type { Meaning } from "@shelf/rules/imports";
import { titleKey } from "@shelf/rules/title-key";

import { CURRENCY_IN_HEADING } from "../values/amounts";
import { memoized } from "../values/memoized";
import { wholly } from "../values/words";

const FILM = "(?:movie|film|dvd|bluray|vhs|disc|item|video|product)";
const BOUGHT = "(?:purchased?|bought|acquired|acquisition|buy|order(?:ed)?)";

/** Headings that leave no doubt. */
const PLAIN: Partial<Record<Meaning, RegExp>> = {
  title: wholly(
    `(?:${FILM}|english|local|main|full)?titles?|${FILM}name|(?:name|title)of(?:the)?${FILM}`,
    "titres?(?:dufilm|francais|fr|vf)?|(?:film|deutscher)?titel|titulos?|titolo|nomdufilm",
  ),
  originalTitle: wholly("orig(?:inal)?tit(?:le|el)|tit(?:re|ulo)(?:original|vo)"),
  year: wholly(
    `${FILM}?(?:release|production)?year|year(?:released|ofrelease|made)|yr`,
    "annee(?:de(?:sortie|production))?|(?:erscheinungs|produktions)?jahr|an[yn]?o(?:deestreno)?",
  ),
  director: wholly(
    "director(?:s|es|name)?|directedby|realisat(?:eurs?|ion)|regie|regisseur|direccion",
  ),
  imdbId: wholly("imdb(?:id|url|link|number|nr|no|code)|t?const"),
  tmdbId: wholly("(?:tmdb|themoviedb)(?:id|url|link)"),
  contents: wholly("contents|(?:films|movies|titles)included|included(?:films|movies|titles)"),
  edition: wholly("editions?|version|cut|ausgabe|fassung|edicion"),
  packaging: wholly("packag(?:e|ing)|casing|case(?:type)?|boitier|verpackung|estuche"),
  condition: wholly(`${FILM}?condition|cond|zustand|condicion`),
  purchasePrice: wholly(
    `${BOUGHT}?(?:price|cost)(?:paid)?|(?:amount|i)?paid(?:price)?|spent|boughtfor`,
    "prix(?:dachat|achat|paye)?|cout|(?:(?:ein)?kaufs?)?preis|bezahlt|kosten",
    "precio(?:decompra|pagado)?|cost[eo]|pagado",
  ),
  estimatedValue: wholly(
    "(?:est(?:imated)?|current|market|resale)?(?:value|worth)(?:now|today)?|estimate",
    "valeur(?:estimee|actuelle)?|(?:schatz|zeit|markt|aktueller|geschatzter)?wert|valor(?:estimado|actual)?",
  ),
  currency: wholly("currency(?:code)?|curr|ccy|devise|monnaie|wae?hrung|moneda|divisa"),
  purchaseDate: wholly(
    `${BOUGHT}(?:date|on|when)|(?:date(?:of)?|when)${BOUGHT}`,
    "dated?achat|achetele|kaufdatum|gekauftam|fecha(?:de)?(?:compra|adquisicion)|compradoel",
  ),
  barcode: wholly(
    "(?:barcode|upca?|ean|gtin){1,3}(?:isbn)?(?:1[023]|code|number|no)?",
    "code(?:a)?barres?|strichcode|codigo(?:de)?barras",
  ),
  store: wholly(
    `${BOUGHT}?(?:store|shop)|retailer|vendor|seller|${BOUGHT}(?:from|place|location|where)|where${BOUGHT}`,
    "magasin|boutique|vendeur|geschaft|laden|hae?ndler|gekauftbei|tienda|compradoen",
  ),
  location: wholly(
    "(?:shelf|storage)?location|shelf(?:number|no)?|storage(?:device|slot)?|slot",
    "emplacement|etagere|rangement|standort|lagerort|regal|ubicacion|estante(?:ria)?",
  ),
  region: wholly(`${FILM}?regions?(?:code)?|zon[ea]|regionalcode`),
  tags: wholly("tags?|keywords?|motscles|etiquet(?:te|a)s?|(?:schlag|stich)worter?"),
  lentTo: wholly(
    "(?:lent|loaned|onloan|loan)(?:out)?(?:to)?|loaner|borrower|borrowedby",
    "pretea?|(?:ver|ausge)liehen(?:an)?|prestad[oa]a?",
  ),
  quantity: wholly(
    "quantity|qty|(?:numberof|noof)?copies|quantite|qte|anzahl|menge|cantidad|copias",
  ),
  notes: wholly(
    "(?:my|personal|price|additional)?(?:notes|comments?|remarks?)|memo",
    "commentaires?|remarques?|notiz(?:en)?|(?:be|an)merkung(?:en)?|kommentare?",
    "notas|comentarios?|observaciones",
  ),
};

/** Headings that mean the first of these that the column's values fit, if any. */
const DOUBTFUL: [RegExp, Meaning[]][] = [
  [
    wholly("names?|(?:movie|film)s?(?:or|tv|series|shows?)*|item|nom|filme|nombre|peliculas?"),
    ["title"],
  ],
  [
    wholly(
      `(?:${FILM}|media|physical|title|content|extra)?(?:formats?|types?)|media|medium|kind|disc`,
      "support|typ|art|datentrager|medientyp|formato|soporte|tipo|categor(?:y|ie|ia)",
    ),
    ["format", "kind"],
  ],
  [wholly("(?:movie|film)?(?:released?|releasedate)|(?:datede)?sortie|estreno"), ["year"]],
  [wholly("date|datum|fecha|when"), ["purchaseDate", "year"]],
  [
    wholly(`${BOUGHT}(?:at)?|achete|achat|gekauft|comprado`),
    ["purchaseDate", "status", "purchasePrice", "store"],
  ],
  [wholly("tmdb|themoviedb"), ["tmdbId"]],
  [wholly("amount|montant|betrag|importe"), ["purchasePrice"]],
  [wholly("(?:physicalrelease)?box(?:ed)?set(?:name)?|coffret"), ["boxSet"]],
  [wholly("seasons?(?:number)?|saisons?|staffeln?|temporadas?"), ["season"]],
  [wholly("(?:date|last|is)?(?:watched|seen|viewed)(?:it|date)?|vu|gesehen|vist[oa]"), ["watched"]],
  [
    wholly(
      "(?:collection|ownership)?status|own(?:ed|it|ership)?|have(?:it)?|incollection|list|state|grade",
      "wish(?:list)?|want(?:ed)?|statut|etat|possede|besitz|wunsch(?:liste)?|estado",
    ),
    ["status", "condition", "watched"],
  ],
  // In French, German and Spanish these are a rating.
  [wholly("not[ea]"), ["notes"]],
  // These show that their row is the header.
  [
    wholly(
      "genres?|genero|rating|run(?:ning)?time|length|duree|laufzeit|duracion|actors|cast|studio",
    ),
    ["unused"],
  ],
];

function keyOf(heading: string): string {
  if (heading.length > 60) return "";
  return titleKey(heading.replace(/[([].*[)\]]/, "").replace(CURRENCY_IN_HEADING, ""));
}

export function plainMeaning(heading: string): Meaning | undefined {
  const key = keyOf(heading);
  return (Object.keys(PLAIN) as Meaning[]).find((meaning) => PLAIN[meaning]?.test(key));
}

/** What a heading can mean, the likeliest first. */
export const meaningsOfHeading = memoized((heading): Meaning[] => {
  const plain = plainMeaning(heading);
  const key = keyOf(heading);
  return plain ? [plain] : (DOUBTFUL.find(([pattern]) => pattern.test(key))?.[1] ?? []);
});
