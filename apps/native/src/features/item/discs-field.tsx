import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/ui/chip";
import { Labelled } from "@/ui/labelled";
import { FORMAT_OPTIONS } from "@/ui/option";
import { type Format, FORMATS_BEST_FIRST } from "@shelf/rules/media";

import { FIELD_LABELS } from "./form-values";
import type { ItemForm } from "./use-item-form";

/** Every format in a combo pack. The best of them becomes the item's format. */
export function DiscsField({ form: { values, set } }: { form: ItemForm }): ReactNode {
  const label = FIELD_LABELS.extraFormats;
  const has = (disc: Format): boolean =>
    disc === values.format || values.extraFormats.includes(disc);

  function toggle(pressed: Format): void {
    const [best = null, ...others] = FORMATS_BEST_FIRST.filter((disc) =>
      disc === pressed ? !has(disc) : has(disc),
    );
    set("format", best);
    set("extraFormats", others);
  }

  return (
    <Labelled label={label} hint="A combo pack is filed under its best disc." className="gap-0">
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {FORMAT_OPTIONS.map(({ value, ...option }) => (
          <Chip key={value} {...option} selected={has(value)} onPress={() => toggle(value)} />
        ))}
      </View>
    </Labelled>
  );
}
