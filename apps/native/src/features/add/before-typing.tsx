import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { addedAtom, useStillOnShelf } from "@/features/item/add-visit";
import { CapacityNotice } from "@/features/item/capacity-notice";
import { deleteDraft, draftHref, type FormDraft, useFormDrafts } from "@/features/item/form-drafts";
import { PackageRow } from "@/features/search/package-row";
import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { MakeSetRow } from "./make-set-row";
import { RecentSearches } from "./recent-searches";

const LATEST_SHOWN = 3;

function JustAdded(): ReactNode {
  const added = useStillOnShelf(useAtomValue(addedAtom));
  if (added.length === 0) return null;
  return (
    <Section title="Just added" className="gap-1">
      <View>
        {added.slice(0, LATEST_SHOWN).map(({ item }) => (
          <PackageRow
            key={item.id}
            pkg={item}
            detail={item.edition}
            onPress={() => router.push(`/item/${item.id}`)}
          />
        ))}
      </View>
    </Section>
  );
}

function DraftRow({ draft }: { draft: FormDraft }): ReactNode {
  const { id, pkg, values, original } = draft;
  const title = values.title || "Untitled";

  async function discard(): Promise<void> {
    const question = { title: `Discard the draft of ${title}?`, confirmLabel: "Discard" };
    if (await askToConfirm({ ...question, destructive: true })) deleteDraft(id);
  }

  return (
    <PackageRow
      pkg={{ ...pkg, title }}
      detail={original ? "Changes not saved yet" : "Not saved yet"}
      className="-mr-1"
      action={<IconButton icon={IconX} tone="quiet" label={`Discard ${title}`} onPress={discard} />}
      onPress={() => router.push(draftHref(draft))}
    />
  );
}

function Drafts(): ReactNode {
  const drafts = useFormDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title="Drafts" className="gap-1">
      <View>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </View>
    </Section>
  );
}

export function BeforeTyping({ onType }: { onType: (query: string) => void }): ReactNode {
  return (
    <>
      <CapacityNotice />
      <JustAdded />
      <Drafts />
      <RecentSearches onPick={onType} />
      <RowGroup title="Other ways to add">
        <Row
          icon={IconFileImport}
          label="Import a list"
          detail="From a file, another app or a paste"
          onPress={() => router.push("/import")}
        />
        <Row
          icon={IconBarcode}
          label="Scan a barcode"
          detail="Or type its digits above"
          onPress={() => router.push("/scan")}
        />
        <MakeSetRow />
      </RowGroup>
      <Text variant="caption" className="px-4 text-center">
        Typos and IMDb links work. Try “alein 4k”, “the wire s2”, “rocky 1-4” or “kubrick”.
      </Text>
    </>
  );
}
