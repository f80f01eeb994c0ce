/** The title with a no-break space in "Season 2", so that the number never starts a line. */
export function wrappableTitle(title: string): string {
  return title.replace(/\b(Seasons?) (?=\d)/g, "$1\u00a0");
}
