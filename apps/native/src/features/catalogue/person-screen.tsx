import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { usePerson } from "@/features/film/catalogue-queries";
import { Portrait } from "@/features/film/portrait";
import { Segmented } from "@/ui/choice";

import { FilmListScreen } from "./film-list-screen";
import { LoadingScreen } from "./loading-screen";

const CREDITS = [
  { value: "directed", label: "Directed" },
  { value: "actedIn", label: "Acted in" },
] as const;

/** Directors gather many cameos, so it takes this many parts for each film directed to count as an actor. */
const PARTS_OF_AN_ACTOR = 3;

export function PersonScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; name?: string; for?: string }>();
  const query = usePerson(params.id);
  const [chosen, setChosen] = useState<"directed" | "actedIn">();

  if (!query.data) return <LoadingScreen title={params.name ?? "Person"} query={query} />;
  const { name, posterPath, directed, actedIn } = query.data;
  const isActor = actedIn.length > directed.length * PARTS_OF_AN_ACTOR;
  const credit = chosen ?? (isActor ? "actedIn" : "directed");
  return (
    <FilmListScreen
      name={name}
      picture={
        <View className="rounded-full border border-line bg-page">
          <Portrait name={name} posterPath={posterPath} size={112} />
        </View>
      }
      films={query.data[credit]}
      hidesDirector={credit === "directed"}
      forWishlist={params.for === "wish"}
    >
      {directed.length > 0 && actedIn.length > 0 && (
        <Segmented label="Films" options={CREDITS} value={credit} onChange={setChosen} />
      )}
    </FilmListScreen>
  );
}
