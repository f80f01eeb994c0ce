import type { ReactNode } from "react";

import { Cover } from "@/ui/cover";
import { seasonPackages, type Work } from "@shelf/rules/contents";
import type { Franchise, Person } from "@shelf/rules/facts";

import { useFranchise, usePerson } from "./catalogue-queries";
import { franchisePackage } from "./franchise-package";
import { openFranchise, openPerson, openSeries } from "./links";
import { useOwnedShare } from "./ownership";
import { PictureRow } from "./picture-row";
import { Portrait } from "./portrait";
import { useSeasons } from "./use-seasons";

export function FranchiseRow({
  franchise,
}: {
  franchise: Pick<Franchise, "id" | "name">;
}): ReactNode {
  const { data = { ...franchise, parts: [] } } = useFranchise(franchise.id);
  const set = franchisePackage(data);
  return (
    <PictureRow
      picture={<Cover of={set} width={40} />}
      title={set.title}
      details={[useOwnedShare(data.parts, "film") || "Franchise"]}
      onPress={() => openFranchise(franchise)}
    />
  );
}

export function SeriesRow({ series }: { series: Work }): ReactNode {
  const { aired } = useSeasons(series);
  return (
    <PictureRow
      picture={<Cover of={series} width={40} />}
      title={series.title}
      details={[useOwnedShare(seasonPackages(series, aired), "season") || "TV series"]}
      onPress={() => openSeries(series)}
    />
  );
}

export function DirectorRow({ person }: { person: Person }): ReactNode {
  const { data } = usePerson(person.id);
  return (
    <PictureRow
      picture={<Portrait name={person.name} posterPath={data?.posterPath} size={40} />}
      title={person.name}
      details={["Director", useOwnedShare(data?.directed ?? [], "film")]}
      onPress={() => openPerson(person, { credit: "directed" })}
    />
  );
}
