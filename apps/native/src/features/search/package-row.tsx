import type { ReactNode } from "react";
import { View } from "react-native";

import { OwnershipMarks, useOwnershipLabels } from "@/features/film/ownership-marks";
import { Badge } from "@/ui/badge";
import { classes } from "@/ui/classes";
import { Cover } from "@/ui/cover";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { PackageHit } from "@shelf/api/schemas/movies";
import { isSet, type Package, packageDetails } from "@shelf/rules/contents";

export interface PackageRowProps {
  pkg: Package & Partial<Pick<PackageHit, "director" | "otherTitle">>;
  /** Shown after the year, in place of the director. */
  detail?: string | null;
  onPress: () => void;
  /** A button at the right, with its own target. */
  action?: ReactNode;
  className?: string;
}

function kindLabel(pkg: Package): string {
  if (isSet(pkg)) return "Set";
  return pkg.contents[0]?.kind === "series" ? "TV" : "";
}

/** A package in a list, with what the collector already has of it. It brings no gutter. */
export function PackageRow(props: PackageRowProps): ReactNode {
  const { pkg, detail = props.pkg.director, onPress, action, className } = props;
  const { owned, wished } = useOwnershipLabels(pkg);
  const details = [...packageDetails(pkg), detail].filter(Boolean);
  const kind = kindLabel(pkg);

  return (
    <View className={classes("flex-row items-center gap-1", className)}>
      <Tappable
        aria-label={[pkg.title, ...details, pkg.otherTitle, owned, wished]
          .filter(Boolean)
          .join(", ")}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={() => onPress()}
      >
        <Cover of={pkg} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2} className="text-base/5">
            {pkg.title}
          </Text>
          {pkg.otherTitle ? (
            <Text variant="caption" tone="ink" numberOfLines={1} className="text-[13px]">
              {pkg.otherTitle}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-1.5">
            {kind !== "" && <Badge tone="ink" label={kind} className="py-px" />}
            <Text variant="caption" numberOfLines={1} className="shrink text-[13px]">
              {details.join(" · ")}
            </Text>
          </View>
          <OwnershipMarks owned={owned} wished={wished} />
        </View>
      </Tappable>
      {action}
    </View>
  );
}
