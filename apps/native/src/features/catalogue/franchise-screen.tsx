import IconStack2 from "@tabler/icons-react-native/IconStack2";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { SetSheet } from "@/features/add/set-sheet";
import { useFranchise } from "@/features/film/catalogue-queries";
import { franchisePackage } from "@/features/film/franchise-package";
import { itemFormHref } from "@/features/film/item-form-href";
import { Button } from "@/ui/button";
import { Cover } from "@/ui/cover";
import { isSet } from "@shelf/rules/contents";

import { FilmListScreen } from "./film-list-screen";
import { LoadingScreen } from "./loading-screen";

export function FranchiseScreen(): ReactNode {
  const { id, name = "Franchise" } = useLocalSearchParams<{ id: string; name?: string }>();
  const query = useFranchise(id);
  const [confirming, setConfirming] = useState(false);

  if (!query.data) return <LoadingScreen title={name} query={query} />;
  const set = franchisePackage(query.data);
  return (
    <>
      <FilmListScreen
        name={set.title}
        backdrop={set}
        picture={<Cover of={set} width={96} />}
        films={query.data.parts}
        action={
          isSet(set) && (
            <Button
              small
              icon={IconStack2}
              label="Add set"
              className="mr-1 rounded-full"
              onPress={() => setConfirming(true)}
            />
          )
        }
      />
      {confirming && (
        <SetSheet
          pkg={set}
          onConfirm={(pkg) => router.push(itemFormHref(pkg))}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
