import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { distinctWorks, filmWork, handPackage, type Work, workKey } from "@shelf/rules/contents";
import { MAX_WORKS } from "@shelf/rules/limits";

import { PackageSearch } from "./package-search";
import { WorkTicks } from "./work-ticks";

function AddRow({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Tappable className="flex-row items-center gap-3 py-2" onPress={onPress}>
      <View className="h-15 w-10 items-center justify-center rounded-md border border-dashed border-amber/50">
        <Icon glyph={IconPlus} tone="amber" />
      </View>
      <Text variant="row" tone="amber" className="flex-1">
        Add another film
      </Text>
    </Tappable>
  );
}

/** A work keeps the place of its first mention, and the seasons of its last. */
function byKey(works: readonly Work[]): Map<string, Work> {
  return new Map(works.map((work) => [workKey(work), work]));
}

interface Props {
  contents: Work[];
  onChange: (contents: Work[]) => void;
  /** Listed without a tick, such as the rest of a franchise. */
  offered?: Work[];
}

/** The works in a case, each with a tick, and a search for more. An unticked one stays listed. */
export function ContentsEditor({ contents, onChange, offered = [] }: Props): ReactNode {
  const [listedBefore, setListedBefore] = useState(contents);
  const [typed, setTyped] = useState<string | null>(null);
  const [tooMany, setTooMany] = useState(false);
  const listed = byKey([...listedBefore, ...offered, ...contents]);
  const ticked = byKey(contents);

  function change(works: Work[]): void {
    setListedBefore([...listed.values()]);
    setTyped(null);
    setTooMany(works.length > MAX_WORKS);
    if (works.length <= MAX_WORKS) onChange(works);
  }

  function replace(changedKey: string, work: Work | null): void {
    change(
      [...listed.keys()].flatMap((key) => (key === changedKey ? work : ticked.get(key)) ?? []),
    );
  }

  if (typed !== null || listed.size === 0) {
    const add = (works: Work[]): void => change(distinctWorks([...contents, ...works]));
    return (
      <View className="py-2">
        <PackageSearch
          autoFocus
          typed={typed ?? ""}
          onType={setTyped}
          onPick={(pkg) => add(pkg.contents)}
          onPickTyped={(title) => add([filmWork({ ...handPackage(title, null), tmdbId: null })])}
          onCancel={listed.size > 0 ? () => setTyped(null) : undefined}
        />
        {!typed && (
          <Text tone="quiet" className="px-4 py-2 text-center">
            Search for each title in the case. What is not found can be added as typed.
          </Text>
        )}
      </View>
    );
  }
  return (
    <View>
      {[...listed].map(([key, work]) => (
        <WorkTicks
          key={key}
          work={work}
          ticked={ticked.has(key)}
          onChange={(changed) => replace(key, changed)}
        />
      ))}
      {tooMany && <Notice tone="danger" message={`A case holds at most ${MAX_WORKS} titles`} />}
      <AddRow onPress={() => setTyped("")} />
    </View>
  );
}
