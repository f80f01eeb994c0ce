import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";

/** For props that take a family. Classes have the same names: `font-display`. */
export const FONTS = {
  sans: "DMSans",
  medium: "DMSansMedium",
  display: "DMSerifDisplay",
  mono: "GeistMono",
} as const;

export const FONT_FILES = {
  [FONTS.sans]: DMSans_400Regular,
  [FONTS.medium]: DMSans_500Medium,
  [FONTS.display]: DMSerifDisplay_400Regular,
  [FONTS.mono]: GeistMono_400Regular,
};
