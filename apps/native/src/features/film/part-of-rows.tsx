import type { ReactNode } from "react";

import { seasonPackages, type Work } from "@shelf/rules/contents";
import type { Franchise } from "@shelf/rules/facts";

import { useFranchise } from "./catalogue-queries";
import { CoverRow } from "./cover-row";
import { franchisePackage } from "./franchise-package";
import { openFranchise, openSeries } from "./links";
import { useOwnedShare } from "./ownership";
import { useSeasons } from "./use-seasons";

export function FranchiseRow({
  franchise,
}: {
  franchise: Pick<Franchise, "id" | "name">;
}): ReactNode {
  const { data = { ...franchise, parts: [] } } = useFranchise(franchise.id);
  return (
    <CoverRow
      of={franchisePackage(data)}
      details={[useOwnedShare(data.parts, "film") || "Franchise"]}
      onPress={() => openFranchise(franchise)}
    />
  );
}

export function SeriesRow({ series }: { series: Work }): ReactNode {
  const { aired } = useSeasons(series);
  return (
    <CoverRow
      of={series}
      details={[useOwnedShare(seasonPackages(series, aired), "season") || "TV series"]}
      onPress={() => openSeries(series)}
    />
  );
}
