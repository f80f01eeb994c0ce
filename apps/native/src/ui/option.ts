import {
  CONDITION_NAMES,
  CONDITIONS,
  type Condition,
  FORMAT_NAMES,
  FORMATS,
  type Format,
} from "@shelf/rules/media";

import { FORMAT_COLOURS } from "./palette";

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a picker. */
  detail?: string;
  colour?: string;
}

export const FORMAT_OPTIONS: Option<Format>[] = FORMATS.map((value) => ({
  value,
  label: FORMAT_NAMES[value],
  colour: FORMAT_COLOURS[value],
}));

export const CONDITION_OPTIONS: Option<Condition>[] = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_NAMES[value],
}));
