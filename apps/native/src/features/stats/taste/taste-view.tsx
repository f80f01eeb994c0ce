import type { ReactNode } from "react";
import { View } from "react-native";

import { Deferred } from "../figures/deferred";
import type { Scope } from "../figures/scope";
import { YearBanner } from "../year/year-banner";
import { Extremes } from "./extremes";
import { Genres } from "./genres";
import { ReleaseYears } from "./release-years";
import { TopPeople } from "./top-people";
import { ViewingCard } from "./viewing-card";

export function TasteView({ scope }: { scope: Scope }): ReactNode {
  return (
    <>
      <ViewingCard scope={scope} />
      <TopPeople scope={scope} by="director" />
      <Deferred>
        <TopPeople scope={scope} by="actor" />
        <Genres scope={scope} />
        <View className="gap-3">
          <ReleaseYears scope={scope} />
          <Extremes scope={scope} />
        </View>
        <YearBanner shelf={scope.shelf} />
      </Deferred>
    </>
  );
}
