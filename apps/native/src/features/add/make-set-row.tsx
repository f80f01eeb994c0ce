import IconStack2 from "@tabler/icons-react-native/IconStack2";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { itemFormHref } from "@/features/film/item-form-href";
import { Row } from "@/ui/rows";
import { packageOf } from "@shelf/rules/contents";

import { SetSheet } from "./set-sheet";

export function MakeSetRow(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={IconStack2}
        label="Make a set"
        detail="Any films or seasons that share one case"
        onPress={() => setOpen(true)}
      />
      {open && (
        <SetSheet
          pkg={packageOf([])}
          onConfirm={(pkg) => router.push(itemFormHref(pkg))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
