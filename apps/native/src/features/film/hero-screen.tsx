import { type ComponentProps, type ReactNode, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { classes } from "@/ui/classes";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

/** By then the cover has reached the back button. */
const BAR_AFTER_SCROLL = 90;

export type ScrollProps = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;

interface Props extends Omit<ComponentProps<typeof StackScreen>, "children"> {
  /** Draws the scrolling content, which takes these props. */
  children: (scroll: ScrollProps) => ReactNode;
}

/** A screen that starts with a backdrop. Once that scrolls, a bar with the title backs the buttons. */
export function HeroScreen({ children, ...screen }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  return (
    <StackScreen overlay {...screen}>
      {children({
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > BAR_AFTER_SCROLL),
      })}
      {scrolled && (
        <View
          aria-hidden
          className={classes(
            "absolute inset-x-0 top-0 justify-center border-b border-line bg-page pl-16",
            screen.actions ? "pr-32" : "pr-4",
          )}
          style={{ height: top + 60, paddingTop: top }}
        >
          <Text variant="heading" numberOfLines={1}>
            {screen.title}
          </Text>
        </View>
      )}
    </StackScreen>
  );
}
