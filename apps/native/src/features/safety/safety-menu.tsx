import IconBan from "@tabler/icons-react-native/IconBan";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import { type ReactNode, useState } from "react";

import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";
import { FailureNotice } from "@/ui/query-view";
import { Row, RowGroup } from "@/ui/rows";
import { Sheet } from "@/ui/sheet";
import type { CollectorCard } from "@shelf/api/schemas/common";

import { ReportSheet, type ReportSubject } from "./report-sheet";
import { useBlock } from "./use-block";

interface Props {
  person: CollectorCard;
  /** A listing of theirs, which can then be reported too. */
  listingId?: string;
  onBlocked?: () => void;
}

/** A header button that offers to report or block someone. */
export function SafetyMenu({ person, listingId, onBlocked }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [subject, setSubject] = useState<ReportSubject | null>(null);
  const blocking = useBlock(person);

  function close(): void {
    setSubject(null);
    setOpen(false);
  }

  async function block(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Block ${person.displayName}?`,
      message:
        "Neither of you can message or follow the other, or see their listings. Your chats stay, read-only. You can undo this in Settings.",
      confirmLabel: "Block",
      destructive: true,
    });
    if (!agreed) return;
    blocking.mutate(true, {
      onSuccess() {
        close();
        onBlocked?.();
      },
    });
  }

  return (
    <>
      <IconButton
        icon={IconDots}
        label="Report or block"
        variant="raised"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open && !subject} title={person.displayName} onClose={close}>
        <FailureNotice error={blocking.error} />
        <RowGroup>
          {listingId !== undefined && (
            <Row
              icon={IconFlag}
              label="Report listing"
              onPress={() => setSubject({ kind: "listing", subjectId: listingId })}
            />
          )}
          <Row
            icon={IconFlag}
            label="Report collector"
            onPress={() => setSubject({ kind: "user", subjectId: person.id })}
          />
          <Row icon={IconBan} tone="danger" label="Block collector" onPress={block} />
        </RowGroup>
      </Sheet>
      <ReportSheet subject={subject} onClose={close} />
    </>
  );
}
