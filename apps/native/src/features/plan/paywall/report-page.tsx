import type { ReactNode } from "react";
import Svg, { G, Line, Rect, Text, type TextProps } from "react-native-svg";

import { useAccount } from "@/lib/session";
import { palette } from "@/ui/palette";

import { dayOf } from "../plan-words";
import { useNow } from "../use-now";
import type { OwnFigures } from "./own-figures";

const PAGE = { width: 150, height: 200 };
const [LEFT, RIGHT] = [12, PAGE.width - 12];
const SERIF = { fontFamily: process.env.EXPO_OS === "ios" ? "Georgia" : "serif" };

function Print(props: TextProps): ReactNode {
  return <Text x={LEFT} fontFamily="sans-serif" fontSize={7} fill={palette.onAmber} {...props} />;
}

function Rule({
  y,
  from = LEFT,
  to = RIGHT,
}: {
  y: number;
  from?: number;
  to?: number;
}): ReactNode {
  return <Line x1={from} x2={to} y1={y} y2={y} stroke={palette.onAmber} strokeWidth={0.4} />;
}

/** A miniature of the report's first page, with the collector's own name and figures. */
export function ReportPage({
  figures,
  height,
}: {
  figures: OwnFigures;
  height: number;
}): ReactNode {
  const { displayName, email } = useAccount();
  const total = figures.totalValue || "—";
  return (
    <Svg
      width={(height * PAGE.width) / PAGE.height}
      height={height}
      viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}
    >
      <Rect {...PAGE} rx={5} fill={palette.ink} />
      <Print {...SERIF} y={22} fontSize={10}>
        Film collection inventory
      </Print>
      <Rule y={27} />
      <Print y={38}>{`Owner: ${displayName ?? email}`}</Print>
      <Print y={47}>{`Date: ${dayOf(new Date(useNow()))}`}</Print>
      <Print {...SERIF} y={71} fontSize={Math.min(18, 210 / total.length)}>
        {total}
      </Print>
      <Print y={81}>Total value</Print>
      <Print {...SERIF} y={100} fontSize={8.5}>
        By format
      </Print>
      {figures.byFormat.map(({ name, value }, at) => (
        <G key={name} transform={`translate(0 ${104 + 13 * at})`}>
          <Rule y={0} />
          <Print y={9}>{name}</Print>
          <Print x={RIGHT} y={9} textAnchor="end">
            {value}
          </Print>
        </G>
      ))}
      <Rule y={180} to={88} />
      <Rule y={180} from={98} />
      <Print y={188} fontSize={5.5}>
        {"Owner's signature"}
      </Print>
      <Print x={98} y={188} fontSize={5.5}>
        Date
      </Print>
    </Svg>
  );
}
