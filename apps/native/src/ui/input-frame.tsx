import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { classes } from "./classes";
import { palette } from "./palette";
import { LARGEST_TEXT_SCALE } from "./text";

export interface InputFrameProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** For barcodes and other machine strings. */
  mono?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

/** The box that every text input sits in. With no label beside it, give it an `aria-label`. */
export function InputFrame({
  invalid = false,
  mono = false,
  before,
  after,
  className,
  onFocus,
  onBlur,
  ...input
}: InputFrameProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classes(
        "flex-row items-center rounded-xl border border-edge bg-field",
        focused && "border-amber/70",
        invalid && "border-danger",
        className,
      )}
    >
      {before && <View className="pl-3.5">{before}</View>}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.amber}
        // iOS takes the caret's colour from this. Android would fill a selection with it, unthinned.
        selectionColor={process.env.EXPO_OS === "ios" ? palette.amber : undefined}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={classes(
          "min-h-11.5 min-w-0 flex-1 px-3.5 py-2.5 text-[16px] text-ink",
          mono ? "font-mono" : "font-sans",
          before ? "pl-2.5" : undefined,
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {after}
    </View>
  );
}
