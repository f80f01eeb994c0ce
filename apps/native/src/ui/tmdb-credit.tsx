import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { TMDB_NOTICE } from "@shelf/rules/attribution";

import { Tappable } from "./tappable";
import { Text } from "./text";
import { TMDB_MARK } from "./tmdb-mark";

/** The notice and logo that TMDB's terms require, linked to its site. */
export function TmdbCredit(): ReactNode {
  return (
    <Tappable
      role="link"
      className="min-h-11 flex-row items-center gap-4"
      onPress={() => void openURL("https://www.themoviedb.org")}
    >
      <Svg role="img" aria-label="TMDB" width={40} height={40} viewBox="0 0 24 24">
        <Path d={TMDB_MARK.path} fill={TMDB_MARK.colour} />
      </Svg>
      <Text variant="caption" className="flex-1">
        {TMDB_NOTICE}
      </Text>
    </Tappable>
  );
}
