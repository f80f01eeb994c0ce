import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "./cover";

export type Fanned = ComponentProps<typeof Cover>["of"];

/** From the middle, front to back. */
const PLACES = [0, 1, -1, 2, -2];

const SIZE = { width: 78, height: 117 };

const CLASSICS = [
  { title: "Vertigo", year: 1958 },
  { title: "Rocky", year: 1976 },
  { title: "Psycho", year: 1960 },
  { title: "Jaws", year: 1975 },
  { title: "Sunrise", year: 1927 },
];

/** The first five covers in a fan: the app's one illustration. With none, its cases are blank. */
export function CoverFan({ covers = CLASSICS }: { covers?: readonly Fanned[] }): ReactNode {
  const shown = covers.length > 0 ? covers.slice(0, PLACES.length) : PLACES.map(() => null);
  const offCentre = shown.length % 2 === 0 ? 0.5 : 0;
  const fan = shown.map((cover, at) => {
    const place = PLACES[at]! - offCentre;
    return (
      <View
        key={at}
        className="absolute rounded-[10px] border-2 border-page"
        style={{
          transform: [
            { translateX: place * 46 },
            { translateY: place * place * 4 },
            { rotate: `${place * 8}deg` },
          ],
        }}
      >
        {cover ? (
          <Cover of={{ ...cover, contents: [] }} width={SIZE.width} />
        ) : (
          <View className="rounded-lg bg-raised" style={SIZE} />
        )}
      </View>
    );
  });
  return (
    <View aria-hidden className="h-36 w-full items-center">
      {fan.reverse()}
    </View>
  );
}
