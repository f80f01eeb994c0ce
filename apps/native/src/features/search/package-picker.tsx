import { type ReactNode, useState } from "react";

import { Card } from "@/ui/card";
import { Labelled, type Labels } from "@/ui/labelled";
import { type Package, withContents } from "@shelf/rules/contents";

import { ContentsEditor } from "./contents-editor";
import { PackageSearch } from "./package-search";

interface Props extends Labels {
  value: Package | null;
  onChange: (pkg: Package | null) => void;
}

/** A form field for any package: a search, then its works. Unticking the last brings the search back. */
export function PackagePicker({ value, onChange, ...labels }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <Labelled {...labels}>
      {value ? (
        <Card className="py-1">
          <ContentsEditor
            contents={value.contents}
            onChange={(works) => onChange(works.length > 0 ? withContents(value, works) : null)}
          />
        </Card>
      ) : (
        <PackageSearch typed={typed} onType={setTyped} onPick={onChange} />
      )}
    </Labelled>
  );
}
