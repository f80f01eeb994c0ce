import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { usePerson } from "@/features/film/catalogue-queries";
import type { PersonView } from "@/features/film/links";
import { Portrait } from "@/features/film/portrait";
import { StarterNote } from "@/features/search/starter-note";
import { Segmented } from "@/ui/choice";

import { FilmListScreen } from "./film-list-screen";
import { LoadingScreen } from "./loading-screen";

const CREDITS = [
  { value: "directed", label: "Directed" },
  { value: "actedIn", label: "Acted in" },
] as const;

export function PersonScreen(): ReactNode {
  const params = useLocalSearchParams<
    { id: string } & Partial<Record<"name" | keyof PersonView, string>>
  >();
  const query = usePerson(params.id);
  const [chosen, setChosen] = useState(params.credit);

  if (!query.data) return <LoadingScreen title={params.name ?? "Person"} query={query} />;
  const person = query.data;
  const { id, name, posterPath } = person;
  const credits = CREDITS.filter(({ value }) => person[value].length > 0);
  const credit = (credits.find(({ value }) => value === chosen) ?? credits[0] ?? CREDITS[0]).value;
  return (
    <FilmListScreen
      name={name}
      picture={
        <View className="rounded-full border border-line bg-page">
          <Portrait name={name} posterPath={posterPath} size={112} />
        </View>
      }
      films={person[credit]}
      hidesDirector={credit === "directed"}
      forWishlist={params.for === "wish"}
    >
      {credits.length > 1 && (
        <Segmented label="Films" options={credits} value={credit} onChange={setChosen} />
      )}
      {id.startsWith("name-") && <StarterNote className="-mt-3 text-center" />}
    </FilmListScreen>
  );
}
