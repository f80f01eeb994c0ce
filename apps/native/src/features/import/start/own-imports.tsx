import { router } from "expo-router";
import type { ReactNode } from "react";

import { numeral } from "@/lib/locale";
import { dayOf } from "@/lib/times";
import { Badge } from "@/ui/badge";
import { FoldedRows } from "@/ui/folded-rows";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/rows";
import { Section } from "@/ui/section";
import type { ImportCard } from "@shelf/api/schemas/imports";

import { useChoices } from "../choices";
import { importName, itemsAndWishes } from "../import-words";
import { useImportedBy } from "../imported";
import { useImports } from "../use-import";

const BADGES = {
  working: { label: "Matching", tone: "info" },
  ready: { label: "To review", tone: "amber" },
  added: { label: "Added", tone: "good" },
  failed: { label: "Failed", tone: "danger" },
  expired: { label: "Expired", tone: "quiet" },
} as const;

function ImportLine({ card }: { card: ImportCard }): ReactNode {
  const { id, source, status, totals, createdAt } = card;
  const imported = useImportedBy()(id);
  const isAdded = useChoices(id).isAdded || imported.count > 0;
  const size = isAdded
    ? itemsAndWishes(imported.items.length, imported.wishes.length)
    : itemsAndWishes(totals.items, totals.wishes);
  const waiting = imported.waiting.length > 0 && `${numeral(imported.waiting.length)} waiting`;
  return (
    <Row
      label={importName(card)}
      detail={[size, waiting, dayOf(createdAt)].filter(Boolean).join(" · ")}
      value={<Badge {...BADGES[isAdded ? "added" : status]} />}
      onPress={() => router.push(source === "unmatched" ? `/import/${id}/review` : `/import/${id}`)}
    />
  );
}

export function OwnImports(): ReactNode {
  return (
    <QueryView inline query={useImports()} skeleton={false}>
      {(cards) =>
        cards.length > 0 && (
          <Section title="Your imports">
            <FoldedRows>
              {cards.map((card) => (
                <ImportLine key={card.id} card={card} />
              ))}
            </FoldedRows>
          </Section>
        )
      }
    </QueryView>
  );
}
