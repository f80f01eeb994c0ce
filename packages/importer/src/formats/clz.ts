import { eachElement, type XmlElement, type XmlReader, type XmlRow } from "./xml";

/** A value from a pick list is in a child of its own, except in old exports. */
function picked(movie: XmlElement, ...paths: string[]): string {
  return movie.texts(...paths.flatMap((path) => [`${path}/displayname`, path])).join("; ");
}

/** The date as a whole is written in its owner's order, but its parts are not in doubt. */
function purchaseDateOf(movie: XmlElement): string {
  const parts = ["year", "month", "day"].map((part) => picked(movie, `purchasedate/${part}`));
  return parts.every(Boolean) ? parts.join("-") : movie.text("purchasedate/date", "purchasedate");
}

function directorsOf(movie: XmlElement): string {
  const crew = movie.all("crew/crewmember").filter((one) => one.text("role@id") === "dfDirector");
  return crew.map((one) => picked(one, "person")).join(", ") || picked(movie, "directors/director");
}

function borrowerOf(movie: XmlElement): string {
  const loans = [...movie.all("loan"), ...movie.all("loans/loan")];
  const open = loans.find((loan) => !loan.text("returndate/date", "returndate"));
  return open ? picked(open, "loanedto", "loaner") : "";
}

function rowOf(movie: XmlElement): XmlRow {
  const boxSet = picked(movie, "boxset");
  return {
    setKey: boxSet && `${boxSet} ${movie.text("boxset/upc")}`,
    cells: {
      title: movie.texts("title", "titleextension").join(": "),
      originalTitle: movie.text("originaltitle"),
      year: picked(movie, "releasedate/year"),
      director: directorsOf(movie),
      kind: movie.isTrue("istvseries@boolvalue") ? "TV" : "",
      imdbId: movie.text("imdburl", "imdbnr", "imdbnum"),
      tmdbId: movie.text("tmdbid"),
      boxSet,
      format: picked(movie, "formats/format", "format"),
      edition: picked(movie, "edition"),
      packaging: picked(movie, "package"),
      condition: picked(movie, "condition"),
      purchasePrice: movie.text("purchaseprice"),
      estimatedValue: movie.text("currentvalue"),
      purchaseDate: purchaseDateOf(movie),
      barcode: movie.text("boxset/upc", "upc"),
      store: picked(movie, "store"),
      location: picked(movie, "location", "storagedevice"),
      region: picked(movie, "regions/region"),
      tags: picked(movie, "tags/tag"),
      watched: movie.text("seenit@boolvalue", "seenit"),
      lentTo: borrowerOf(movie),
      quantity: movie.text("quantity"),
      // The words are in the program's language, but the number is not.
      status:
        movie.text("collectionstatus@listid") === "3" ? "Owned" : movie.text("collectionstatus"),
      notes: movie.text("notes"),
    },
  };
}

export const clz: XmlReader = {
  source: "clz",
  signature: /<(?:collectorz|movieinfo)[\s>]/,
  read(xml) {
    const rows: XmlRow[] = [];
    eachElement(xml, ["movie"], (movie) => rows.push(rowOf(movie)));
    return rows;
  },
};
