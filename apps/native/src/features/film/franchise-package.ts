import type { FranchiseDetails } from "@shelf/api/schemas/movies";
import { type Package, packageOf } from "@shelf/rules/contents";

/** A set of all of a franchise, titled as such boxes usually are. */
export function franchisePackage({ name, parts }: FranchiseDetails): Package {
  return { ...packageOf(parts.flatMap(({ contents }) => contents)), title: `${name} Collection` };
}
