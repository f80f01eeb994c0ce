import type { ReactNode } from "react";

import { Rail } from "@/ui/rail";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Person } from "@shelf/rules/facts";

import { openPerson } from "./links";
import { Portrait } from "./portrait";

function RailPerson({ person }: { person: Person }): ReactNode {
  const { name } = person;
  return (
    <Tappable
      aria-label={name}
      className="w-18 items-center"
      onPress={() => openPerson(person, { credit: "actedIn" })}
    >
      <Portrait name={name} size={64} />
      <Text variant="caption" tone="ink" numberOfLines={3} className="mt-2 text-center font-medium">
        {name}
      </Text>
    </Tappable>
  );
}

export function CastRail({ cast }: { cast: Person[] }): ReactNode {
  return (
    <Rail
      data={cast}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RailPerson person={item} />}
    />
  );
}
