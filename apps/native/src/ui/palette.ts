import type { Format } from "@shelf/rules/media";

/** For props that take a colour. Classes have the same names: `bg-card`, `text-on-amber`. */
export const palette = {
  page: "#000000",
  card: "#171310",
  raised: "#241f1b",
  ink: "#ede7dd",
  quiet: "#a39a8d",
  amber: "#fba952",
  onAmber: "#090706",
  danger: "#ff7370",
  info: "#2fb5d8",
  good: "#59c886",
  edge: "#ffffff0f",
  line: "#ffffff1a",
  field: "#ffffff1a",
  scrim: "#00000099",
} as const;

export type Tone = "ink" | "quiet" | "amber" | "onAmber" | "danger" | "info" | "good";

export const FORMAT_COLOURS: Record<Format, string> = {
  DVD: "#f59482",
  BLURAY: "#55b9f3",
  UHD4K: "#c7a8ff",
  VHS: "#7fd6a4",
};

/** A faint fill of a six-digit colour, on which that colour stays readable. */
export function tint(colour: string): string {
  return `${colour}24`;
}
