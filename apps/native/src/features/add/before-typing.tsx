import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import IconClipboardList from "@tabler/icons-react-native/IconClipboardList";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CapacityNotice } from "@/features/item/capacity-notice";
import { deleteDraft, type FormDraft, useFormDrafts } from "@/features/item/form-drafts";
import { useKeptList } from "@/features/pasted-list/kept-list";
import { PackageRow } from "@/features/search/package-row";
import { counted } from "@/lib/locale";
import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { RecentSearches } from "./recent-searches";
import { useAdded } from "./use-quick-add";

const LATEST_SHOWN = 3;

function JustAdded(): ReactNode {
  const added = useAdded();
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

function DraftRow({ draft: { id, pkg, values, request } }: { draft: FormDraft }): ReactNode {
  const title = values.title || "Untitled";

  async function discard(): Promise<void> {
    const question = { title: `Discard the draft of ${title}?`, confirmLabel: "Discard" };
    if (await askToConfirm({ ...question, destructive: true })) deleteDraft(id);
  }

  return (
    <PackageRow
      pkg={{ ...pkg, title }}
      detail="Not saved yet"
      className="-mr-1"
      action={<IconButton icon={IconX} tone="quiet" label={`Discard ${title}`} onPress={discard} />}
      onPress={() => router.push({ pathname: "/item/new", params: { ...request, draft: id } })}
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
  const waiting = useKeptList().entries.length;
  return (
    <>
      <CapacityNotice />
      <JustAdded />
      <Drafts />
      <RecentSearches onPick={onType} />
      <RowGroup title="Other ways to add">
        <Row
          icon={IconClipboardList}
          label="Paste a list"
          detail={
            waiting > 0
              ? `${counted(waiting, "title")} waiting for you`
              : "Hundreds at once, from notes or a spreadsheet"
          }
          onPress={() => router.push("/add/list")}
        />
        <Row
          icon={IconBarcode}
          label="Scan a barcode"
          detail="Or type its digits above"
          onPress={() => router.push("/scan")}
        />
        <Row
          icon={IconPencil}
          label="Add by hand"
          detail="Concerts, series and box sets, also offline"
          onPress={() => router.push("/item/new?hand=1")}
        />
      </RowGroup>
      <Text variant="caption" className="px-4 text-center">
        Typos, years, formats and IMDb links all work.{"\n"}Try “alein 4k”, then tap + to add it.
      </Text>
    </>
  );
}
