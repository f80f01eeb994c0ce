// Cells that hold one of a few words, in English, French, German or Spanish.
import type { WorkKind } from "@shelf/rules/contents";
import type { Condition } from "@shelf/rules/media";
import { titleKey } from "@shelf/rules/title-key";

import type { Status } from "../table";

export function wholly(...sources: string[]): RegExp {
  return new RegExp(`^(?:${sources.join("|")})$`);
}

/** Gives the name of the first pattern that fits a text, without its spaces, accents or marks. */
function wordReader<Name extends string>(
  patterns: Record<Name, RegExp>,
): (text: string) => Name | undefined {
  const names = Object.keys(patterns) as Name[];
  return (text) => {
    const key = titleKey(text.slice(0, 60));
    return names.find((name) => patterns[name].test(key));
  };
}

/** Empty, or what people and programs write for empty. */
export function isBlank(text: string): boolean {
  return /^(?:[-–—?.]{0,3}|#?n\/?a|nan|null|none|unknown|tb[acd]|\\N)$/i.test(text);
}

export const conditionIn = wordReader<Condition>({
  mint: wholly(
    "m|mint|(?:brand)?new(?:sealed)?|(?:factory|still|mint)?sealed|unopened|neuf|sousblister|neu|ovp|nuev[oa]|precintad[oa]",
  ),
  near_mint: wholly(
    "nm|nearmint|(?:used)?(?:like|as)new|ex|excellente?(?:etat)?|commeneuf|wieneu|neuwertig|comonuev[oa]|excelente",
  ),
  good: wholly(
    "v?g|vgc|(?:used)?(?:very)?good|great|fine|(?:tres)?bon(?:etat)?|(?:sehr)?gut|(?:muy)?buen[oa]|buenestado",
  ),
  fair: wholly(
    "f|fair|ok(?:ay)?|average|(?:used)?acceptable|worn|moyen|(?:etat)?correct|akzeptabel|mittel|aceptable|regular",
  ),
  poor: wholly("p|poor|bad|damaged|mauvais(?:etat)?|abime|schlecht|beschadigt|mal[oa]|danad[oa]"),
});

/** `video` is a disc that may hold either a film or a series. */
export const kindIn = wordReader<WorkKind | "video" | "otherMedia">({
  film: wholly("(?:tv|feature|short)?(?:films?|movies?)|feature|(?:tv)?short|spielfilm|peliculas?"),
  series: wholly(
    "tv|television|(?:tv|television)?(?:mini)?(?:series?|shows?|seasons?)|serietv|fernsehserie",
  ),
  video: wholly(
    "video|documentary|anime|concert|livemusic|musicvideo|standup|(?:tv)?(?:special|episode)|boxset",
  ),
  otherMedia: wholly(
    "(?:e|audio|comic)?books?|paperback|hard(?:back|cover)|comics?|music|album|(?:audio|music)?cds?|vinyl|lp",
    "(?:video|board|pc)?games?|podcast(?:series|episode)|livres?|musique|jeu(?:video)?|buch|musik|spiel|libros?|musica|(?:video)?juegos?",
  ),
});

const yesOrNo = wordReader({
  yes: wholly("y|yes|true|x|1|oui|vrai|j|ja|wahr|si|verdadero"),
  no: wholly("n|no|false|0|non|faux|nein|falsch|falso"),
});

export function flagIn(text: string): boolean | undefined {
  if (/^[✓✔☑✅]/u.test(text)) return true;
  if (/^[✗✘☐❌]/u.test(text)) return false;
  const word = yesOrNo(text.replace(/[.,]0+$/, ""));
  return word && word === "yes";
}

const seenOrNot = wordReader({
  yes: wholly("watched|seen|viewed|completed|vu|gesehen|vist[oa]|[a-z]{0,9}\\d.*"),
  no: wholly(
    "(?:un|not|notyet)(?:watched|seen)|towatch|notyet|notbegun|inprogress|abandoned|(?:pas|non)vu|ungesehen|novist[oa]|pendiente",
  ),
});

/** A date or a count of viewings is a yes. */
export function watchedIn(text: string): boolean | undefined {
  const word = seenOrNot(text);
  return flagIn(text) ?? (word && word === "yes");
}

export const statusWord = wordReader<Status>({
  items: wholly(
    "own(?:ed|it)?|have(?:it)?|got(?:it)?|(?:in|my)?collection|forsale|bought|purchased|lent|loaned|onloan",
    "possede|achete|(?:im)?besitz|vorhanden|gekauft|(?:in(?:der)?)?sammlung|tengo|comprad[oa]|(?:en)?coleccion",
  ),
  wishes: wholly(
    "(?:on|my)?(?:wish|want)(?:list|ed|e?s)?|to(?:buy|get)|need(?:ed)?|(?:on|pre)?order(?:ed)?",
    "(?:listede)?souhaite?s?|aacheter|recherche|(?:aufder)?wunsch(?:liste)?|gesucht|bestellt|desead[oa]|(?:listade)?deseos|quiero",
  ),
  notOwned: wholly(
    "sold|traded|g(?:ave|iven)away|notincollection|notowned|previouslyowned|vendu|verkauft|vendid[oa]",
  ),
});

/** "Yes" is owned under "Owned?", and wanted under "Wishlist". */
export function statusIn(text: string, heading: string): Status | undefined {
  const flag = flagIn(text);
  if (flag === undefined) return statusWord(text);
  return flag === (statusWord(heading) === "wishes") ? "wishes" : "items";
}
