import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useItems } from "@/lib/collection/hooks";
import { Chip, ChipStrip } from "@/ui/chip";
import { Field } from "@/ui/field";
import type { TypedFieldProps } from "@/ui/reading-field";
import { mostUsedFirst, suggestionsFor } from "@shelf/rules/suggestions";

import { TAG_SEPARATOR } from "./input-types";

function useUsedBefore(name: "store" | "location" | "tags"): string[] {
  const items = useItems();
  return useMemo(() => mostUsedFirst(items.flatMap((item) => item[name] ?? [])), [items, name]);
}

interface Props extends TypedFieldProps {
  suggestions: string[];
  onPick: (suggestion: string) => void;
}

function FieldWithChips({ suggestions, onPick, ...field }: Props): ReactNode {
  return (
    <View>
      <Field {...field} />
      {suggestions.length > 0 && (
        <View className="-mx-4 mt-0.5 -mb-1.5">
          <ChipStrip>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                kind="action"
                label={suggestion}
                aria-label={`${field.label}: ${suggestion}`}
                onPress={() => onPick(suggestion)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
    </View>
  );
}

/** Offers what other items have in the same field. */
export function SuggestingField({
  name,
  ...field
}: TypedFieldProps & { name: "store" | "location" }): ReactNode {
  const suggestions = suggestionsFor(field.value, useUsedBefore(name));
  return <FieldWithChips {...field} suggestions={suggestions} onPick={field.onChangeText} />;
}

/** Tags are typed as one text, so none is lost half-typed. A suggestion completes the last, or follows it. */
export function TagsField(field: TypedFieldProps): ReactNode {
  const used = useUsedBefore("tags");
  const tags = field.value.split(TAG_SEPARATOR).map((tag) => tag.trim());
  const last = tags[tags.length - 1] ?? "";
  const [finished, typing] = used.includes(last) ? [tags, ""] : [tags.slice(0, -1), last];
  return (
    <FieldWithChips
      {...field}
      autoCapitalize="none"
      placeholder="With commas between them"
      suggestions={suggestionsFor(
        typing,
        used.filter((tag) => !finished.includes(tag)),
      )}
      onPick={(tag) => field.onChangeText([...finished, tag, ""].join(", "))}
    />
  );
}
