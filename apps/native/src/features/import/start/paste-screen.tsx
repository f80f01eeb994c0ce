import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { failureMessage } from "@/lib/api/failure-messages";
import { preferenceAtom } from "@/lib/preference";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { FormScreen } from "@/ui/stack-screen";
import { isString } from "@shelf/rules/guards";

import { type Start, uploadText, useStartImport } from "./start-import";

const BOX = { height: 260 };
const EXAMPLE = "Alien (1979)\nThe Matrix 4K steelbook\n3. Friends, season 2\n• Jaws, DVD";

const textAtom = preferenceAtom("list.text.v1", isString, "");

export function PasteScreen(): ReactNode {
  const [text, setText] = useAtom(textAtom);
  const { start, isBusy, error } = useStartImport("replace");

  const send: Start = async () => {
    const id = await uploadText(text);
    setText("");
    return `/import/${id}`;
  };

  return (
    <FormScreen
      title="Paste a list"
      fallback="/import"
      footer={
        <Button
          label="Read the list"
          busy={isBusy}
          disabled={text.trim() === ""}
          onPress={() => start(send)}
        />
      }
    >
      <Field
        label="Titles"
        multiline
        autoFocus={text === ""}
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={isBusy}
        placeholder={EXAMPLE}
        style={BOX}
        value={text}
        onChangeText={setText}
        error={error ? failureMessage(error) : undefined}
        hint="One title a line, or rows copied from a spreadsheet with their headings. Bullets, numbering and typos are fine."
      />
    </FormScreen>
  );
}
