import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAccount } from "@/lib/session";

import { Avatar } from "./avatar";
import { Page } from "./page";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface Props {
  title: string;
  /** Icon buttons, to the left of the avatar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's frame. Its content fills the rest, and brings its own scrolling and gutter. */
export function TabScreen({ title, actions, children }: Props): ReactNode {
  const account = useAccount();
  const { top } = useSafeAreaInsets();
  return (
    <Page>
      <View className="flex-row items-center pr-3 pb-2 pl-4" style={{ paddingTop: top + 12 }}>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
        <Tappable
          aria-label="Settings"
          className="size-11 items-center justify-center rounded-full"
          onPress={() => router.push("/settings")}
        >
          <Avatar person={account} size={36} />
        </Tappable>
      </View>
      {children}
    </Page>
  );
}
