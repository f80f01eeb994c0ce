import IconDisc from "@tabler/icons-react-native/IconDisc";
import IconMessage from "@tabler/icons-react-native/IconMessage";
import IconTag from "@tabler/icons-react-native/IconTag";
import IconUser from "@tabler/icons-react-native/IconUser";
import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { CHECKS, PasswordField } from "@/features/auth/account-fields";
import { forgetDeletedAccount } from "@/features/auth/former-accounts";
import { signOutAfterAsking } from "@/features/auth/sign-out";
import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { useItemCount } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { useAccount } from "@/lib/session";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { boundTo } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";
import { Row, RowGroup } from "@/ui/rows";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

async function deleteAccount(accountId: string, password: string): Promise<void> {
  await unwrap(api.DELETE("/me", { body: { password: password || undefined } }));
  await forgetDeletedAccount(accountId);
}

function Refused({ error }: { error: unknown }): ReactNode {
  if (failureCode(error) !== "FRESH_SIGN_IN_NEEDED") return <FailureNotice error={error} />;
  return (
    <Notice
      tone="amber"
      message={FAILURE_MESSAGES.FRESH_SIGN_IN_NEEDED}
      action={{ label: "Sign out", onPress: signOutAfterAsking }}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { id, email, hasPassword } = useAccount();
  const itemCount = useItemCount();
  const deletion = useMutation({ mutationFn: (password: string) => deleteAccount(id, password) });
  const form = useForm({
    defaultValues: { password: "" },
    async onSubmit({ value }) {
      const agreed = await askToConfirm({
        title: "Delete your account?",
        message: `Everything that belongs to ${email} goes for good.`,
        confirmLabel: "Delete for good",
        destructive: true,
      });
      if (agreed) deletion.mutate(value.password);
    },
  });
  const submit = (): void => void form.handleSubmit();
  const wrongPassword =
    failureCode(deletion.error) === "WRONG_PASSWORD" ? deletion.variables : undefined;

  return (
    <FormScreen
      title="Delete account"
      fallback="/settings"
      footer={
        <>
          {wrongPassword === undefined && <Refused error={deletion.error} />}
          <Button
            variant="danger"
            label="Delete my account"
            busy={deletion.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text tone="quiet">This can't be undone. It removes:</Text>
      <RowGroup>
        <Row
          icon={IconDisc}
          label={`Your shelf of ${counted(itemCount, "item")}`}
          detail="With your wishlist and insights"
        />
        <Row icon={IconTag} label="Your listings and photos" />
        <Row
          icon={IconMessage}
          label="Your messages"
          detail="The other side sees that you have left"
        />
        <Row
          icon={IconUser}
          label="Your profile, follows and plan"
          detail="Barcodes that you submitted stay, without your name"
        />
      </RowGroup>
      {hasPassword && (
        <form.Field name="password" validators={CHECKS.password}>
          {(field) => (
            <PasswordField
              {...boundTo(field)}
              {...(field.state.value === wrongPassword && {
                error: FAILURE_MESSAGES.WRONG_PASSWORD,
              })}
              hint="To confirm that it's you."
              onSubmitEditing={submit}
            />
          )}
        </form.Field>
      )}
    </FormScreen>
  );
}
