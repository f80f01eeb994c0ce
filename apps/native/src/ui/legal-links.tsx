import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import { serverUrl } from "@/lib/api/client";

import { Tappable } from "./tappable";
import { Text } from "./text";

const LINKS = {
  Privacy: "/legal/privacy",
  Terms: "/legal/terms",
  Contact: "/legal/privacy#contact",
};

/** React Native's `Linking` opens a new tab in a browser, where Expo's would leave a half-filled form. */
export function LegalLinks(): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center">
      {Object.entries(LINKS).map(([label, path]) => (
        <Tappable
          key={label}
          role="link"
          className="min-h-11 justify-center px-3"
          onPress={() => void Linking.openURL(serverUrl(path))}
        >
          <Text variant="caption" className="underline">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
