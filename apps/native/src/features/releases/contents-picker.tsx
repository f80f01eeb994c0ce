import IconPlus from "@tabler/icons-react-native/IconPlus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PackagePicker } from "@/features/search/package-picker";
import { Button } from "@/ui/button";

import type { SubmitValues } from "./submit-values";

interface Props {
  picks: SubmitValues["picks"];
  error?: string;
  onChange: (picks: SubmitValues["picks"]) => void;
}

/** One film, or as many as the case holds. */
export function ContentsPicker({ picks, error, onChange }: Props): ReactNode {
  return (
    <View className="gap-2">
      {picks.map((pick, index) => (
        <PackagePicker
          key={index}
          label={picks.length > 1 ? `Film ${index + 1}` : "Film"}
          error={index === 0 ? error : undefined}
          value={pick}
          onChange={(picked) => onChange(picks.map((old, n) => (n === index ? picked : old)))}
        />
      ))}
      {!picks.includes(null) && (
        <Button
          small
          variant="plain"
          icon={IconPlus}
          label="Another film in this case"
          className="self-start"
          onPress={() => onChange([...picks, null])}
        />
      )}
    </View>
  );
}
