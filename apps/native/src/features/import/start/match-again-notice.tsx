import IconPencil from "@tabler/icons-react-native/IconPencil";
import type { ReactNode } from "react";

import { failureMessage } from "@/lib/api/failure-messages";
import { counted } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import type { Package } from "@shelf/rules/contents";

import { matchAgain, useStartImport } from "./start-import";

interface Props {
  rows: readonly Package[];
  /** The import that brought the rows, unless they are all that the account has. */
  importId?: string;
  className?: string;
}

export function MatchAgainNotice({ rows, importId, className }: Props): ReactNode {
  const { start, isBusy, error } = useStartImport();
  const count = rows.filter(({ contents }) => contents.length === 0).length;
  if (count === 0) return null;
  return (
    <Notice
      icon={IconPencil}
      className={className}
      tone={error ? "danger" : "quiet"}
      message={`${counted(count, "title")} left as typed`}
      detail={error ? failureMessage(error) : "A match brings its cover and cast."}
      action={{
        label: isBusy ? "Matching…" : "Match",
        onPress: () => start(() => matchAgain(importId)),
      }}
    />
  );
}
