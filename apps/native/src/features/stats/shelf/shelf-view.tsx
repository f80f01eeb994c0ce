import type { ReactNode } from "react";

import { Deferred } from "../figures/deferred";
import type { Scope } from "../figures/scope";
import { CompletionSection } from "./completion";
import { Explorer } from "./explorer";
import { GrowthSection } from "./growth-section";
import { OwnedTwiceSection } from "./owned-twice";

export function ShelfView({ scope }: { scope: Scope }): ReactNode {
  return (
    <>
      <Explorer scope={scope} />
      <Deferred>
        <GrowthSection scope={scope} />
        <CompletionSection scope={scope} />
        <OwnedTwiceSection scope={scope} />
      </Deferred>
    </>
  );
}
