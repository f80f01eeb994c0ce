import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Package } from "@shelf/rules/contents";

import { coverArtOf } from "./cover-art";
import { DrawnCover, NARROWEST_TITLED } from "./drawn-cover";
import { palette } from "./palette";
import { Picture } from "./picture";

/** How far each cover of a stack shows past the one in front, as a share of the width. */
const STACK_STEP = 0.065;
/** Of the covers behind the front one, nearest first. */
const EDGE_OPACITIES = [0.85, 0.45];

interface Props {
  /** A package, or one work. */
  of: Pick<Package, "title"> & Partial<Package>;
  /** The height is always one and a half times this, also for a stack. */
  width: number;
}

function posterSize(width: number): string {
  if (width <= NARROWEST_TITLED) return "w185";
  return width <= 170 ? "w342" : "w500";
}

function shapeOf(width: number): ViewStyle {
  return { width, height: width * 1.5, borderRadius: width < NARROWEST_TITLED ? 6 : 8 };
}

function SingleCover({ of: { title, year = null, posterPath }, width }: Props): ReactNode {
  const [failedPath, setFailedPath] = useState<string>();
  const path = posterPath && `/api/posters/${posterSize(width)}${posterPath}`;
  return (
    <View aria-hidden style={[styles.frame, shapeOf(width)]}>
      {path && path !== failedPath ? (
        <Picture path={path} onError={() => setFailedPath(path)} />
      ) : (
        <DrawnCover title={title} year={year} width={width} />
      )}
    </View>
  );
}

/**
 * A poster, or a cover drawn in its place. A set is a stack of up to three. Screen readers skip
 * it, so give the title beside it.
 */
export function Cover({ of, width }: Props): ReactNode {
  const behind = of.contents?.slice(1, 1 + EDGE_OPACITIES.length) ?? [];
  if (behind.length === 0) return <SingleCover of={of} width={width} />;

  const step = Math.max(3, Math.round(width * STACK_STEP));
  const coverWidth = width - behind.length * step;
  const layerAt = (depth: number): ViewStyle[] => [
    styles.layer,
    shapeOf(coverWidth),
    { bottom: depth * step * 1.5, left: depth * step },
  ];
  // Only an edge of these shows, so each is one coloured view and loads no picture.
  const edges = behind.map(({ title, year }, at) => {
    const fill = { backgroundColor: coverArtOf(title, year).edge, opacity: EDGE_OPACITIES[at] };
    return <View key={at} style={[layerAt(at + 1), fill]} />;
  });
  return (
    <View aria-hidden testID="cover-stack" style={shapeOf(width)}>
      {edges.reverse()}
      <View style={layerAt(0)}>
        <SingleCover of={of} width={coverWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: palette.raised },
  layer: { position: "absolute", boxShadow: `1px -1px 2px ${palette.page}` },
});
