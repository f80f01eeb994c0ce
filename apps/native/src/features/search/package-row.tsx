import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useShelfIndex, useWishIndex } from "@/features/film/ownership";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { Mark } from "@/ui/mark";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { type Package, packageDetails } from "@shelf/rules/contents";
import { including, ownedLabel } from "@shelf/rules/ownership";

const WISHED = "On your wishlist";

interface Props {
  pkg: Package;
  /** Shown after the year. */
  detail?: string | null;
  onPress: () => void;
  /** A button at the right, with its own target. */
  action?: ReactNode;
  className?: string;
}

/** A package in a list, with what the collector already has of it. It brings no gutter. */
export function PackageRow({ pkg, detail, onPress, action, className }: Props): ReactNode {
  const owned = ownedLabel(useShelfIndex(), pkg);
  const wished = including(useWishIndex(), pkg).length > 0;
  const details = [...packageDetails(pkg), detail].filter(Boolean);

  return (
    <View className={classes("flex-row items-center gap-1", className)}>
      <Tappable
        aria-label={[pkg.title, ...details, owned, wished && WISHED].filter(Boolean).join(", ")}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={() => onPress()}
      >
        <Cover of={pkg} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2} className="text-base/5">
            {pkg.title}
          </Text>
          {details.length > 0 && (
            <Text variant="caption" numberOfLines={1} className="text-[13px]">
              {details.join(" · ")}
            </Text>
          )}
          {(owned !== "" || wished) && (
            <View className="flex-row flex-wrap gap-x-2.5">
              {owned !== "" && <Mark icon={IconCircleCheck} tone="good" text={owned} />}
              {wished && <Mark icon={IconHeart} tone="amber" text={WISHED} />}
            </View>
          )}
        </View>
      </Tappable>
      {action}
    </View>
  );
}
