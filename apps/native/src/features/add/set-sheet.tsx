import type { ReactNode } from "react";

import { useFranchise } from "@/features/film/catalogue-queries";
import { ContentsSheet } from "@/features/search/contents-sheet";
import {
  contentsKey,
  type Package,
  packageOf,
  pickPackage,
  withContents,
  type Work,
} from "@shelf/rules/contents";

interface Props {
  pkg: Package & { franchiseId?: string | null };
  onConfirm: (pkg: Package) => void;
  onClose: () => void;
}

/** One film out of "The Matrix Trilogy" is no trilogy, so it takes its own title. */
function confirmed(pkg: Package, contents: Work[]): Package {
  if (contentsKey(contents) === contentsKey(pkg.contents)) return pickPackage(pkg);
  return contents.length === 1 ? packageOf(contents) : withContents(pkg, contents);
}

/** Confirms or changes the works of a package that is about to be used, and offers the rest of its franchise. */
export function SetSheet({ pkg, onConfirm, onClose }: Props): ReactNode {
  const { data: franchise } = useFranchise(pkg.franchiseId);
  return (
    <ContentsSheet
      title={pkg.title || "Make a set"}
      contents={pkg.contents}
      offered={franchise?.parts.flatMap(({ contents }) => contents)}
      confirmLabel="Continue"
      onConfirm={(contents) => onConfirm(confirmed(pkg, contents))}
      onClose={onClose}
    />
  );
}
