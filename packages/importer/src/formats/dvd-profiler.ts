import { eachElement, type XmlElement, type XmlReader, type XmlRow } from "./xml";

const MEDIA_TYPES = { UltraHD: "4K", BluRay: "Blu-ray", DVD: "DVD", HDDVD: "HD DVD" };

function fullName({ attributes: { FirstName, MiddleName, LastName } }: XmlElement): string {
  return [FirstName, MiddleName, LastName].filter(Boolean).join(" ");
}

function formatsOf(dvd: XmlElement): string {
  // Exports from before Blu-ray have no media types.
  if (dvd.all("MediaTypes").length === 0) return "DVD";
  const ticked = Object.entries(MEDIA_TYPES).filter(([type]) => dvd.isTrue(`MediaTypes/${type}`));
  return [...ticked.map(([, name]) => name), ...dvd.texts("MediaTypes/CustomMediaType")].join(
    " + ",
  );
}

/** Owners can add collection types of their own, and mark each as owned or not. */
function statusOf(dvd: XmlElement): string {
  return dvd.isTrue("CollectionType@IsPartOfOwnedCollection")
    ? "Owned"
    : dvd.text("CollectionType");
}

function cellsOf(dvd: XmlElement): XmlRow["cells"] {
  const price = dvd.text("PurchaseInfo/PurchasePrice");
  const borrower = dvd.all("LoanInfo/User").map(fullName).join();
  return {
    title: dvd.text("Title"),
    originalTitle: dvd.text("OriginalTitle"),
    year: dvd.text("ProductionYear"),
    director: dvd
      .all("Credits/Credit")
      .filter(({ attributes }) => attributes.CreditSubtype === "Director")
      .map(fullName)
      .join(", "),
    format: formatsOf(dvd),
    edition: dvd.text("DistTrait"),
    packaging: dvd.text("CaseType"),
    // A price that was never entered is written as 0.
    purchasePrice: Number(price) === 0 ? "" : price,
    currency: dvd.text("PurchaseInfo/PurchasePrice@DenominationType"),
    purchaseDate: dvd.text("PurchaseInfo/PurchaseDate"),
    store: dvd.text("PurchaseInfo/PurchasePlace"),
    // A profile with no barcode has "Disc ID: …" or "Manual: …" in its place.
    barcode: dvd.text("UPC").replace(/^[a-z].*/i, ""),
    location: dvd.texts("Discs/Disc/Location", "Discs/Disc/Slot").join(", "),
    region: dvd.texts("Regions/Region").join(", "),
    tags: dvd.texts("Tags/Tag@Name").join("; "),
    watched: dvd.texts("Events/Event/EventType").includes("Watched") ? "Yes" : "",
    lentTo: dvd.isTrue("LoanInfo/Loaned") ? borrower || "Yes" : "",
    status: statusOf(dvd),
    notes: dvd.text("Notes"),
  };
}

export const dvdProfiler: XmlReader = {
  source: "dvdProfiler",
  signature: /<Collection[\s>].*<DVD[\s>]/s,
  read(xml) {
    const rows: XmlRow[] = [];
    const parents = new Map<string | undefined, string>();
    eachElement(xml, ["DVD"], (dvd) => {
      const key = dvd.text("ID");
      rows.push({ key, setKey: dvd.text("BoxSet/Parent"), cells: cellsOf(dvd) });
      for (const child of dvd.texts("BoxSet/Contents/Content")) parents.set(child, key);
    });
    // Either side of the link can be missing.
    return rows.map((row) => ({ ...row, setKey: parents.get(row.key) ?? row.setKey }));
  },
};
