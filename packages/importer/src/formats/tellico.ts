import { eachElement, type XmlElement, type XmlReader, type XmlRow } from "./xml";

/** Tellico's types of collection that can hold films: custom, and video. */
const FILM_COLLECTION = /<collection\s[^>]{0,1000}\btype="[13]"/;

/** A field that allows several values wraps them in its plural. A date has a child for each part. */
function field(entry: XmlElement, ...names: string[]): string {
  const elements = names.flatMap((name) => [...entry.all(name), ...entry.all(`${name}s/${name}`)]);
  const values = elements.map(
    ({ ownText, children }) => ownText.trim() || children.map((part) => part.ownText).join("-"),
  );
  return values.join("; ");
}

function cellsOf(entry: XmlElement): XmlRow["cells"] {
  return {
    title: field(entry, "title"),
    originalTitle: field(entry, "origtitle"),
    year: entry.text("year", "years/year"),
    director: field(entry, "director"),
    imdbId: field(entry, "imdb"),
    tmdbId: field(entry, "tmdb"),
    // Its "format" is NTSC or PAL.
    format: field(entry, "medium"),
    edition: entry.isTrue("directors-cut") ? "Director's Cut" : field(entry, "edition"),
    condition: field(entry, "condition"),
    purchasePrice: field(entry, "pur_price"),
    purchaseDate: field(entry, "pur_date"),
    barcode: entry.text("upc", "ean", "barcode"),
    location: field(entry, "location"),
    region: field(entry, "region"),
    tags: field(entry, "keyword"),
    watched: field(entry, "seen", "watched"),
    lentTo: field(entry, "loaned"),
    notes: `${field(entry, "comments")}\n${entry.isTrue("gift") ? "Gift" : ""}`,
  };
}

export const tellico: XmlReader = {
  source: "tellico",
  signature: /<tellico[\s>]/,
  read(xml) {
    const kind = FILM_COLLECTION.test(xml) ? "" : "Book";
    const rows: XmlRow[] = [];
    const borrowers = new Map<string | undefined, string | undefined>();
    eachElement(xml, ["entry", "borrower"], (element) => {
      const { id, name } = element.attributes;
      if (element.name === "entry") rows.push({ key: id, cells: { ...cellsOf(element), kind } });
      else for (const lent of element.texts("loan@entryRef")) borrowers.set(lent, name);
    });
    for (const { key, cells } of rows) cells.lentTo = borrowers.get(key) ?? cells.lentTo;
    return rows;
  },
};
