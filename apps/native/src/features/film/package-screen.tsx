import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { ScrollBody } from "@/ui/page";
import type { StackScreen } from "@/ui/stack-screen";
import type { Package } from "@shelf/rules/contents";

import { HeroScreen } from "./hero-screen";
import { PackageHero } from "./package-hero";

interface Props extends ComponentProps<typeof StackScreen> {
  pkg: Package;
  badges?: ReactNode;
}

/** The page of an item, a film or a series: its backdrop and cover, then its sections. */
export function PackageScreen({ pkg, badges, children, ...screen }: Props): ReactNode {
  return (
    <HeroScreen title={pkg.title} {...screen}>
      {(scroll) => (
        <ScrollBody contentContainerClassName="px-0 pt-0" {...scroll}>
          <PackageHero pkg={pkg}>{badges}</PackageHero>
          <View className="gap-6 px-4">{children}</View>
        </ScrollBody>
      )}
    </HeroScreen>
  );
}
