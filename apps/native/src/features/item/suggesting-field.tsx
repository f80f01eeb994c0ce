import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useItems } from "@/lib/collection/hooks";
import { Chip, ChipStrip } from "@/ui/chip";
import { Field } from "@/ui/field";
import type { TypedFieldProps } from "@/ui/reading-field";
import { mostUsedFirst, suggestionsFor } from "@shelf/rules/suggestions";

export function useUsedBefore(name: "store" | "location" | "tags"): string[] {
  const items = useItems();
  return useMemo(() => mostUsedFirst(items.flatMap((item) => item[name] ?? [])), [items, name]);
}

interface Props {
  /** Of the field above. */
  label: string;
  suggestions: string[];
  onPick: (suggestion: string) => void;
}

export function Suggestions({ label, suggestions, onPick }: Props): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <View className="-mx-4 mt-0.5 -mb-1.5">
      <ChipStrip>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            kind="action"
            label={suggestion}
            aria-label={`${label}: ${suggestion}`}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

/** Offers what other items have in the same field. */
export function SuggestingField({
  name,
  ...field
}: TypedFieldProps & { name: "store" | "location" }): ReactNode {
  const suggestions = suggestionsFor(field.value, useUsedBefore(name));
  return (
    <View>
      <Field {...field} />
      <Suggestions label={field.label} suggestions={suggestions} onPick={field.onChangeText} />
    </View>
  );
}
