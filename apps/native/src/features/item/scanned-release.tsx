import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/ui/notice";

/** Says that a scan filled the form in, and offers a way out of a wrong match. */
export function ScannedRelease({ barcode }: { id: string; barcode: string }): ReactNode {
  return (
    <Notice
      icon={IconBarcode}
      message="Filled in from the barcode"
      action={{
        label: "Wrong film?",
        onPress: () => router.replace({ pathname: "/release/new", params: { barcode } }),
      }}
    />
  );
}
