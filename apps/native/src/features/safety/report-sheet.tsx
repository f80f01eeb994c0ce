import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { api, unwrap } from "@/lib/api/client";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { FailureNotice } from "@/ui/query-view";
import { Sheet } from "@/ui/sheet";
import { MAX_LENGTH } from "@shelf/rules/limits";
import type { ReportKind } from "@shelf/rules/listing";

export interface ReportSubject {
  kind: ReportKind;
  subjectId: string;
}

const TITLES: Record<ReportKind, string> = {
  user: "Report this collector",
  listing: "Report this listing",
  message: "Report this message",
};

/** Open while it has a subject. What was typed waits if the sheet is closed by mistake. */
export function ReportSheet({
  subject,
  onClose,
}: {
  subject: ReportSubject | null;
  onClose: () => void;
}): ReactNode {
  const [reason, setReason] = useState("");
  const report = useMutation({
    mutationFn: (about: ReportSubject) =>
      unwrap(api.POST("/reports", { body: { ...about, reason } })),
    onSuccess() {
      setReason("");
      onClose();
      showToast("Report sent");
    },
  });
  if (!subject) return null;

  return (
    <Sheet
      open
      title={TITLES[subject.kind]}
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          className="flex-1"
          busy={report.isPending}
          onPress={() => report.mutate(subject)}
        />
      }
    >
      <Field
        multiline
        label="What's wrong?"
        hint="Only whoever runs this server reads it."
        maxLength={MAX_LENGTH.reportReason}
        value={reason}
        onChangeText={setReason}
      />
      <FailureNotice error={report.error} />
    </Sheet>
  );
}
