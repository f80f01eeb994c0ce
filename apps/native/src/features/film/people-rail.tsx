import type { ReactNode } from "react";

import { Rail } from "@/ui/rail";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Person } from "@shelf/rules/facts";

import { openPerson } from "./links";
import { Portrait } from "./portrait";

/** One of the cast has no role. */
type Credit = Person & { role?: string };

function RailPerson({ person }: { person: Credit }): ReactNode {
  const { name, role } = person;
  return (
    <Tappable
      aria-label={role ? `${name}, ${role}` : name}
      className="w-18 items-center"
      onPress={() => openPerson(person)}
    >
      <Portrait name={name} size={64} />
      <Text variant="caption" tone="ink" numberOfLines={3} className="mt-2 text-center font-medium">
        {name}
      </Text>
      {role && <Text variant="caption">{role}</Text>}
    </Tappable>
  );
}

export function PeopleRail({ people }: { people: Credit[] }): ReactNode {
  return (
    <Rail
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RailPerson person={item} />}
    />
  );
}
