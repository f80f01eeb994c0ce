// Small exports, written for these tests in each program's layout.

const profile = (id, title, more = "", media = "DVD") =>
  `<DVD><ID>${id}</ID><MediaTypes><${media}>True</${media}></MediaTypes><Title>${title}</Title>${more}</DVD>`;
const paid = (price) =>
  `<PurchaseInfo><PurchasePrice DenominationType="EUR">${price}</PurchasePrice><PurchasePlace>Müller</PurchasePlace><PurchaseDate>2012-04-11</PurchaseDate></PurchaseInfo>`;
const inSet = (id, year = 0) =>
  `<ProductionYear>${year}</ProductionYear><BoxSet><Parent>${id}</Parent></BoxSet>`;

export const DVD_PROFILER = `<?xml version="1.0" encoding="windows-1252"?>
<Collection>${[
  profile(
    "a2",
    "Aliens: Die Rückkehr",
    `<OriginalTitle>Aliens</OriginalTitle>${inSet("a", 1986)}${paid(0)}`,
  ),
  profile("a", "Alien 1 &amp; 2", `<UPC>5-012345-678900</UPC><SRP>99</SRP>${paid(19.9)}`),
  profile("a1", "Alien", `<UPC>Disc ID: 4D72-C147</UPC>${inSet("a", 1979)}`),
  profile("a3", "Alien: Bonus Disc", inSet("a")),
  profile("w", "The Wire: Season 2", paid(10)),
  profile("w1", "The Wire: Season 2: Disc 1", inSet("w", 2003) + paid(10)),
  profile(
    "w2",
    "The Wire: Season 2: Disc 2",
    `${inSet("w", 2004)}${paid(10)}<LoanInfo><Loaned>true</Loaned><User FirstName="Sam" LastName="Hill"/></LoanInfo>`,
  ),
  profile(
    "h",
    "Heat",
    `<CaseType>SteelBook</CaseType><BoxSet><Contents><Content>h1</Content><Content>gone</Content></Contents></BoxSet><Tags><Tag Name="Crime"/></Tags><Events><Event><EventType>Watched</EventType></Event></Events>${paid(0)}`,
    "BluRay",
  ),
  profile("h1", "Heat"),
  profile("j", "Jaws", `<CollectionType>Wish List</CollectionType>${inSet("gone", 1975)}`),
].join("\n")}</Collection>`;

const picked = (name, value) => `<${name}><displayname>${value}</displayname></${name}>`;
const BOXED = `<formats>${picked("format", "Blu-ray")}${picked("format", "4K UHD")}</formats><boxset><displayname>Alien Pair</displayname><upc>715515116916</upc></boxset>`;

export const CLZ = `<collectorz><data><movieinfo><movielist>
<movie><title>Alien</title><imdbnr>78748</imdbnr>${BOXED}</movie>
<movie><title>Heat</title><tmdbid>949</tmdbid>${picked("format", "DVD")}${picked("location", "Loft")}
<purchaseprice>$4.50</purchaseprice><purchaseprice>$4.50</purchaseprice><seenit boolvalue="1">Ja</seenit>
<purchasedate>${picked("year", 2012)}<month>3</month><day>5</day><date>5/3/2012</date></purchasedate>
<releasedate>${picked("year", 1995)}</releasedate><dvdreleasedate>${picked("year", 2005)}</dvdreleasedate>
<loan>${picked("loanedto", "Sam")}</loan><discs><disc><title>Disc 01</title></disc></discs></movie>
<movie><title>Aliens</title><imdbnr>0</imdbnr>${BOXED}</movie>
<movie><title>The Wire</title><istvseries boolvalue="1"/><collectionstatus listid="1">On Wish List</collectionstatus></movie>
</movielist></movieinfo></data></collectorz>`;

export const TELLICO = `<?xml version="1.0"?><!DOCTYPE tellico PUBLIC "-//Tellico//EN" "tellico.dtd">
<tellico><collection title="Videos" type="3">
<entry id="1"><title>8 Femmes</title><medium>VHS</medium><format>PAL</format><years><year>2002</year></years><loaned>true</loaned><cdate><year>2011</year></cdate></entry>
<entry id="2"><title>Heat</title><pur_price>£3</pur_price><pur_date><year>2020</year><month>02</month><day>01</day></pur_date><cdate><year>2011</year></cdate></entry>
</collection><borrowers><borrower name="Sam"><loan entryRef="1"/></borrower></borrowers></tellico>`;

export const BLURAY_COM = `Title, UPC, EAN, Release date, Casing, Blu-ray discs, DVD discs, Date added, Watched, Retailer, Price
"Alien 4K",715515116916,,April 23 2019,SteelBook,2,0,May 1 2020,1,Fopp,14.99
"Heat",,5012345678900,May 9 2017,Standard Blu-ray case,1,1,May 1 2020,0,,`;

export const MY_MOVIES = `7,"Disc Title","Alien",715515116916,"4K Ultra HD",1979,tt0078748,117,"Ridley Scott","A "B" C,D",
7,"Disc Title","Dødbringende våben",000000000000,"DVD",1900,tt0000000,0,"","",`;

export const LETTERBOXD = `Letterboxd list export v7
Date,Name,Tags,URL,Description
2026-02-18,Mine,,https://example.org/a,"Two

paragraphs"

Position,Name,Year,URL,Description
1,Alien,1979,https://example.org/b,Signed`;
