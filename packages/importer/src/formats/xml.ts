import { Parser } from "htmlparser2";

import type { SourceProgram, Meaning } from "@shelf/rules/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { checkLineCount, damaged, tooLarge, unreadable } from "../refused-file";

export class XmlElement {
  readonly children: XmlElement[] = [];
  ownText = "";

  constructor(
    readonly name: string,
    readonly attributes: Partial<Record<string, string>>,
  ) {}

  /** The descendants at a path such as "Discs/Disc". */
  all(path: string): XmlElement[] {
    return path
      .split("/")
      .reduce<XmlElement[]>(
        (found, name) => found.flatMap(({ children }) => children.filter((c) => c.name === name)),
        [this],
      );
  }

  /** The distinct texts at these paths. "Tags/Tag@Name" reads an attribute. */
  texts(...paths: string[]): string[] {
    const found = paths.flatMap((path) => {
      const [elements = "", attribute] = path.split("@");
      return this.all(elements).map((e) => (attribute ? e.attributes[attribute] : e.ownText));
    });
    return [...new Set(found.map((text = "") => text.trim()))].filter(Boolean);
  }

  /** The first of them, or "". */
  text(...paths: string[]): string {
    return this.texts(...paths)[0] ?? "";
  }

  isTrue(path: string): boolean {
    return /^(?:true|1)$/i.test(this.text(path));
  }
}

export interface XmlRow {
  key?: string;
  setKey?: string;
  cells: Partial<Record<Meaning, string>>;
}

/** One program's XML export. */
export interface XmlReader {
  source: SourceProgram;
  /** Matches near the start of its files. */
  signature: RegExp;
  read(xml: string): XmlRow[];
}

/** Visits each element with one of these names. Only one is in memory at a time. */
export function eachElement(
  xml: string,
  names: string[],
  visit: (element: XmlElement) => void,
): void {
  const open: XmlElement[] = [];
  let depth = 0;
  let visited = 0;
  const parser = new Parser(
    {
      onprocessinginstruction(_, declaration) {
        if (declaration.includes("!ENTITY")) {
          throw unreadable("This XML declares entities. Export the collection again.");
        }
      },
      onopentag(name, attributes) {
        if (++depth > IMPORT_LIMITS.nesting) throw tooLarge("nesting");
        if (open.length === 0 && !names.includes(name)) return;
        const element = new XmlElement(name, attributes);
        open.at(-1)?.children.push(element);
        open.push(element);
      },
      ontext(text) {
        const element = open.at(-1);
        if (element) element.ownText += text;
      },
      onclosetag() {
        depth -= 1;
        const element = open.pop();
        if (!element || open.length > 0) return;
        checkLineCount(++visited);
        visit(element);
      },
    },
    { xmlMode: true },
  );
  parser.write(xml);
  if (depth > 0) throw damaged();
}
