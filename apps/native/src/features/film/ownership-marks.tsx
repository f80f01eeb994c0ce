import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Mark } from "@/ui/mark";
import type { Package } from "@shelf/rules/contents";
import { including, ownedLabel } from "@shelf/rules/ownership";

import { useShelfIndex, useWishIndex } from "./ownership";

/** Each is empty where it does not apply. */
interface Labels {
  owned: string;
  wished: string;
}

export function useOwnershipLabels(pkg: Package): Labels {
  return {
    owned: ownedLabel(useShelfIndex(), pkg),
    wished: including(useWishIndex(), pkg).length > 0 ? "On your wishlist" : "",
  };
}

export function OwnershipMarks({ owned, wished }: Labels): ReactNode {
  if (owned === "" && wished === "") return null;
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {owned !== "" && <Mark icon={IconCircleCheck} tone="good" text={owned} />}
      {wished !== "" && <Mark icon={IconHeart} tone="amber" text={wished} />}
    </View>
  );
}
