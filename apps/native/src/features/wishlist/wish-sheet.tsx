import { useForm } from "@tanstack/react-form";
import type { ReactNode } from "react";

import { addWish, editWish } from "@/lib/collection/actions";
import type { WishDraft } from "@/lib/collection/drafts";
import { changesTo } from "@/lib/collection/engine/rows";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { Button } from "@/ui/button";
import { ChipChoice } from "@/ui/choice";
import { askToConfirm } from "@/ui/confirm";
import { boundTo, Field } from "@/ui/field";
import { Labelled } from "@/ui/labelled";
import { FORMAT_OPTIONS, type Option } from "@/ui/option";
import { Sheet } from "@/ui/sheet";
import type { Wish } from "@shelf/rules/item";
import { MAX_LENGTH } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";

const WANTED_FORMATS: Option<Format | null>[] = [{ value: null, label: "Any" }, ...FORMAT_OPTIONS];

function noteProblem({ value }: { value: string }): string | undefined {
  const fits = value.length <= MAX_LENGTH.wishNote;
  return fits ? undefined : `Use at most ${MAX_LENGTH.wishNote} characters`;
}

interface Props {
  /** A wish as it stood when the sheet opened, or a package that is not wished for yet. */
  wish: Wish | WishDraft;
  onClose: () => void;
  onSaved?: () => void;
}

export function WishSheet({ wish, onClose, onSaved }: Props): ReactNode {
  const form = useForm({
    defaultValues: { preferredFormat: wish.preferredFormat ?? null, note: wish.note ?? "" },
    async onSubmit({ value }) {
      const typed = { ...value, note: value.note.trim() };
      const edited =
        "id" in wish ? await editWish(wish.id, changesTo("wishes", wish, typed) ?? {}) : undefined;
      // If another device has removed it meanwhile, whoever is saving it plainly still wants it.
      const saving =
        !edited || edited.outcome === "gone" ? await addWish({ ...wish, ...typed }) : edited;
      if (saving.outcome !== "saved") return;
      onClose();
      onSaved?.();
    },
  });

  const submit = useOneAtATime(() => form.handleSubmit());

  async function leave(): Promise<void> {
    const question = { title: "Discard your changes?", confirmLabel: "Discard", destructive: true };
    if (form.state.isDefaultValue || (await askToConfirm(question))) onClose();
  }

  return (
    <Sheet
      open
      title={wish.title}
      onClose={leave}
      footer={
        <Button
          label={"id" in wish ? "Save" : "Add to wishlist"}
          className="flex-1"
          onPress={submit}
        />
      }
    >
      <form.Field name="preferredFormat">
        {(field) => (
          <Labelled label="Preferred format">
            <ChipChoice
              label="Preferred format"
              options={WANTED_FORMATS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Labelled>
        )}
      </form.Field>
      <form.Field name="note" validators={{ onChange: noteProblem }}>
        {(field) => (
          <Field
            label="Note"
            multiline
            placeholder="Which edition, or the most you'd pay"
            {...boundTo(field)}
          />
        )}
      </form.Field>
    </Sheet>
  );
}
