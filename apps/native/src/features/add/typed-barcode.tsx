import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { typedAtom } from "@/features/item/add-visit";
import { store } from "@/lib/store";
import { Notice } from "@/ui/notice";
import { Row, RowGroup } from "@/ui/rows";
import { readBarcode, showBarcode } from "@shelf/rules/barcode";

/** Twelve good digits may be the start of thirteen, so they wait for one more. */
const LAST_DIGIT_MS = 900;

export function lookUpBarcode(typed: string): void {
  store.set(typedAtom, "");
  router.push({ pathname: "/scan", params: { barcode: typed.trim() } });
}

/** A barcode typed into the search takes the same path as a scanned one. */
export function TypedBarcode({ typed }: { typed: string }): ReactNode {
  const { value, problem = "" } = readBarcode(typed);
  const complete = typed.replace(/\D/g, "").length === 13;

  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(() => lookUpBarcode(typed), complete ? 0 : LAST_DIGIT_MS);
    return () => clearTimeout(timer);
  }, [typed, value, complete]);

  if (!value) {
    return <Notice tone={complete ? "danger" : "quiet"} icon={IconBarcode} message={problem} />;
  }
  return (
    <RowGroup>
      <Row
        icon={IconBarcode}
        label="Look up this barcode"
        detail={showBarcode(value)}
        onPress={() => lookUpBarcode(typed)}
      />
    </RowGroup>
  );
}
