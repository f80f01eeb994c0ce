import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/ui/chip";
import { InputFrame } from "@/ui/input-frame";
import { Labelled, type Labels } from "@/ui/labelled";
import { suggestionsFor } from "@shelf/rules/suggestions";

import { distinctTags, type TypedTags } from "./input-types";
import { Suggestions, useUsedBefore } from "./suggesting-field";

const TAG_SEPARATOR = /[,;，、]/;

interface Props extends Labels {
  value: TypedTags;
  onChange: (value: TypedTags) => void;
}

/** A comma or Enter turns what is typed into a chip. What is left half-typed is saved as a tag too. */
export function TagsField({ value, onChange, ...labels }: Props): ReactNode {
  const { chosen, typed } = value;
  const unused = useUsedBefore("tags").filter((tag) => !chosen.includes(tag));
  const choose = (tags: string[], rest = ""): void =>
    onChange({ chosen: distinctTags([...chosen, ...tags]), typed: rest });

  return (
    <Labelled {...labels}>
      {chosen.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {chosen.map((tag) => (
            <Chip
              key={tag}
              selected
              kind="action"
              icon={IconX}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              onPress={() => onChange({ typed, chosen: chosen.filter((other) => other !== tag) })}
            />
          ))}
        </View>
      )}
      <View>
        <InputFrame
          aria-label={labels.label}
          accessibilityHint={labels.error ?? labels.hint}
          invalid={Boolean(labels.error)}
          autoCapitalize="none"
          placeholder="With commas between them"
          value={typed}
          onChangeText={(text) => {
            const pieces = text.split(TAG_SEPARATOR);
            choose(pieces.slice(0, -1), pieces.at(-1)?.trimStart());
          }}
          onSubmitEditing={() => choose([typed])}
        />
        <Suggestions
          label={labels.label}
          suggestions={suggestionsFor(typed, unused)}
          onPick={(tag) => choose([tag])}
        />
      </View>
    </Labelled>
  );
}
