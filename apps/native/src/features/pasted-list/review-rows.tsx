import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";

import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { type Entry, type Group, GROUPS } from "./entries";
import { EntryRow } from "./entry-row";
import { EntrySheet } from "./entry-sheet";
import { changeEntries, type KeptList } from "./kept-list";

const HEADINGS: Record<Group, { title: string; caption: string }> = {
  unchecked: {
    title: "Not checked yet",
    caption: "The movie database has not answered for these.",
  },
  unsure: { title: "Unsure", caption: "Tick the guesses that are right." },
  unmatched: { title: "No match", caption: "Find the film, or tick to add it by hand." },
  owned: { title: "Already owned", caption: "Tick one to add another copy." },
  repeated: { title: "Listed twice", caption: "Tick one to add another copy." },
  sure: { title: "Sure", caption: "Ticked for you." },
};

const NO_SCROLL_ANCHORING = { disabled: true };

interface Heading {
  id: Group;
  members: Entry[];
}

function GroupHeading({ heading: { id, members } }: { heading: Heading }): ReactNode {
  const { title, caption } = HEADINGS[id];
  const all = members.every(({ chosen }) => chosen);
  const label = all ? "Untick all" : "Tick all";
  const ids = members.map((entry) => entry.id);
  return (
    <Section
      title={`${title} · ${numeral(members.length)}`}
      caption={caption}
      className="pt-5 pr-1 pb-1 pl-4"
      trailing={
        members.length > 1 && (
          <Button
            small
            variant="plain"
            label={label}
            aria-label={`${label}: ${title}`}
            onPress={() => changeEntries(ids, { chosen: !all })}
          />
        )
      }
    />
  );
}

export function ReviewRows({ list, top }: { list: KeptList; top: ReactElement }): ReactNode {
  const { entries, notTitles } = list;
  const [openId, setOpenId] = useState<string>();
  const open = entries.find(({ id }) => id === openId);
  const rows = GROUPS.flatMap((group): (Heading | Entry)[] => {
    const members = entries.filter((entry) => entry.group === group);
    return members.length > 0 ? [{ id: group, members }, ...members] : [];
  });

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ("members" in row ? "heading" : "entry")}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderItem={({ item: row }) =>
          "members" in row ? (
            <GroupHeading heading={row} />
          ) : (
            <EntryRow entry={row} onChange={() => setOpenId(row.id)} />
          )
        }
        ListHeaderComponent={top}
        ListFooterComponent={
          notTitles.length > 0 ? (
            <Section
              title={`Not read as titles · ${numeral(notTitles.length)}`}
              className="gap-1 px-4 py-5"
            >
              <Text selectable tone="quiet">
                {notTitles.join("\n")}
              </Text>
            </Section>
          ) : null
        }
      />
      {open && <EntrySheet entry={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
