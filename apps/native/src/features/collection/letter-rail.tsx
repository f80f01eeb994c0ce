import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

import { haptic } from "@/lib/haptics";
import { Text } from "@/ui/text";

const LETTER_HEIGHT = 17;

interface Props {
  letters: readonly string[];
  onPick: (letter: string) => void;
}

/** One control down the right edge: a touch or a drag jumps to a letter. */
export function LetterRail({ letters, onPick }: Props): ReactNode {
  const [height, setHeight] = useState(1);
  const [at, setAt] = useState(0);
  const [held, setHeld] = useState(false);

  function pick(place: number): void {
    const letter = letters[place];
    if (letter === undefined || (held && place === at)) return;
    haptic("tap");
    setAt(place);
    onPick(letter);
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    pick(Math.floor((nativeEvent.locationY / height) * letters.length));
    setHeld(true);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to letter"
      aria-valuenow={at}
      aria-valuemax={letters.length - 1}
      aria-valuetext={letters[at]}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        pick(at + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      className="absolute right-0 bottom-2 max-h-[70%] w-8 items-end select-none"
      style={{ height: letters.length * LETTER_HEIGHT }}
      hitSlop={{ left: 12 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => setHeld(false)}
      onResponderTerminate={() => setHeld(false)}
    >
      {letters.map((letter, place) => (
        <View key={letter} className="pointer-events-none w-4 flex-1 items-center justify-center">
          <Text tone="amber" allowFontScaling={false} className="font-medium text-[11px]/3">
            {letter}
          </Text>
          {held && place === at && (
            <View className="absolute right-14 size-14 items-center justify-center rounded-full border border-line bg-raised">
              <Text variant="display">{letter}</Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
