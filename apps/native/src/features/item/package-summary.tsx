import type { ReactNode } from "react";
import { View } from "react-native";

import { PackageLines } from "@/features/film/package-lines";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";

import type { ItemForm } from "./use-item-form";

/** The head of the form. The cover sets the height, so late details move no field. */
export function PackageSummary({ form: { typedPackage: pkg } }: { form: ItemForm }): ReactNode {
  if (pkg.contents.length === 0) return null;
  return (
    <View className="flex-row items-center gap-4">
      <Cover of={pkg} width={76} />
      <View className="flex-1 gap-0.5">
        <Text
          role="heading"
          aria-level={2}
          variant={pkg.title.length > 22 ? "heading" : "title"}
          numberOfLines={2}
        >
          {pkg.title}
        </Text>
        <PackageLines pkg={pkg} />
      </View>
    </View>
  );
}
