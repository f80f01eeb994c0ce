import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CoverFan } from "@/ui/cover-fan";
import { KeyboardScroll } from "@/ui/keyboard";
import { Page } from "@/ui/page";
import { Text } from "@/ui/text";

const CENTRED = {
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  paddingHorizontal: 24,
} as const;

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

export function AuthFrame({ title, lead, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Page>
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <KeyboardScroll keyboardShouldPersistTaps="handled" contentContainerStyle={CENTRED}>
          <View className="w-full max-w-sm gap-4 py-6">
            <CoverFan />
            <View className="mb-2 gap-1">
              <Text role="heading" variant="display" className="text-center">
                {title}
              </Text>
              <Text tone="quiet" className="text-center">
                {lead}
              </Text>
            </View>
            {children}
          </View>
        </KeyboardScroll>
      </View>
    </Page>
  );
}
