import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "./cover";

/** Back to front, each with its place from the middle. */
const FANNED = [
  { place: -2, film: { title: "Sunrise", year: 1927 } },
  { place: 2, film: { title: "Jaws", year: 1975 } },
  { place: -1, film: { title: "Psycho", year: 1960 } },
  { place: 1, film: { title: "Rocky", year: 1976 } },
  { place: 0, film: { title: "Vertigo", year: 1958 } },
];

/** Drawn covers in a fan: the app's one illustration. */
export function CoverFan(): ReactNode {
  return (
    <View aria-hidden className="h-36 w-full items-center">
      {FANNED.map(({ place, film }) => (
        <View
          key={place}
          className="absolute rounded-[10px] border-2 border-page"
          style={{
            transform: [
              { translateX: place * 46 },
              { translateY: place * place * 4 },
              { rotate: `${place * 8}deg` },
            ],
          }}
        >
          <Cover of={film} width={78} />
        </View>
      ))}
    </View>
  );
}
