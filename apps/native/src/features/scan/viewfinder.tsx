import { type BarcodeSettings, CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Card } from "@/ui/card";
import { Spinner } from "@/ui/spinner";
import { Text } from "@/ui/text";

import { acquireCamera } from "./acquire-camera";
import { NoCamera } from "./no-camera";
import { ScanDeduplicator } from "./scan-deduplicator";
import { useCamera } from "./use-camera";

const CASE_BARCODES: BarcodeSettings = { barcodeTypes: ["ean13", "upc_a"] };

/**
 * A Pro iPhone cannot focus nearer than about 20 cm, where a barcode is small. iOS raises the lens's
 * largest zoom to this power, which gives 1.5 to 2 times.
 */
const ZOOM = Platform.OS === "ios" ? 0.14 : 0;

export function Viewfinder({ onScan }: { onScan: (barcode: string) => void }): ReactNode {
  const { state, onFailure } = useCamera();
  const focused = useIsFocused();
  const [deduplicator] = useState(() => new ScanDeduplicator());

  // In a browser the camera keeps the first callback that it was given.
  const latest = useRef(onScan);
  useEffect(() => {
    latest.current = onScan;
  });
  useEffect(() => {
    if (!focused) return;
    deduplicator.resume();
    return acquireCamera();
  }, [focused, deduplicator]);

  if (state === "denied" || state === "unavailable") return <NoCamera state={state} />;
  return (
    <Card className="flex-1 items-center justify-center">
      {state === "ready" && focused && (
        <CameraView
          testID="camera"
          facing="back"
          zoom={ZOOM}
          barcodeScannerSettings={CASE_BARCODES}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => deduplicator.resume()}
          onMountError={onFailure}
          onBarcodeScanned={({ data }) => {
            const barcode = deduplicator.see(data);
            if (barcode) latest.current(barcode);
          }}
        />
      )}
      <View className="h-36 w-full max-w-72 shrink items-center justify-center rounded-2xl border-2 border-amber">
        {state === "starting" && <Spinner />}
      </View>
      <View className="rounded-full bg-page px-3.5 py-1.5">
        <Text variant="label" className="text-center">
          Point at the barcode on the case
        </Text>
      </View>
    </Card>
  );
}
