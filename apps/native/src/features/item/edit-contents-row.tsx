import IconStack2 from "@tabler/icons-react-native/IconStack2";
import { type ReactNode, useState } from "react";

import { ContentsSheet } from "@/features/search/contents-sheet";
import { Row } from "@/ui/rows";
import { isSet, type Package, type Work } from "@shelf/rules/contents";

interface Props {
  pkg: Package;
  confirmLabel: string;
  onChange: (contents: Work[]) => void;
}

function hintFor(pkg: Package): string {
  if (isSet(pkg)) return "Add or remove titles";
  if (pkg.contents[0]?.kind === "series") return "Add or remove seasons";
  return "List its films to make it a set";
}

/** A row that opens a package's works, to change them. */
export function EditContentsRow({ pkg, confirmLabel, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={IconStack2}
        label="Edit contents"
        detail={hintFor(pkg)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ContentsSheet
          mayBeEmpty
          title={pkg.title || "Contents"}
          contents={pkg.contents}
          confirmLabel={confirmLabel}
          onConfirm={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
