import IconMailOpened from "@tabler/icons-react-native/IconMailOpened";
import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { boundTo } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { tidyEmail } from "@shelf/rules/account";

import { CHECKS, EmailField } from "./account-fields";

interface Props {
  title: string;
  lead: string;
  route: "/auth/magic-link" | "/auth/forgot-password";
  sentTo: (email: string) => string;
}

function MailLinkScreen({ title, lead, route, sentTo }: Props): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const mail = useMutation({
    mutationFn: (body: { email: string }) => unwrap(api.POST(route, { body })),
  });
  const form = useForm({ defaultValues: { email }, onSubmit: ({ value }) => mail.mutate(value) });
  const submit = (): void => void form.handleSubmit();

  if (mail.isSuccess) {
    return (
      <FormScreen title={title}>
        <EmptyView
          icon={IconMailOpened}
          title="Check your email"
          hint={sentTo(tidyEmail(mail.variables.email))}
          action={{ label: "Send another", onPress: mail.reset }}
        />
        <Notice message="Running your own server without mail? The link is printed in its log." />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      footer={<Button label="Send the link" busy={mail.isPending} onPress={submit} />}
    >
      <Text tone="quiet">{lead}</Text>
      <form.Field name="email" validators={CHECKS.email}>
        {(field) => (
          <EmailField {...boundTo(field)} autoFocus enterKeyHint="send" onSubmitEditing={submit} />
        )}
      </form.Field>
      <FailureNotice error={mail.error} />
    </FormScreen>
  );
}

export function MagicLinkScreen(): ReactNode {
  return (
    <MailLinkScreen
      title="Magic link"
      lead="We'll send a link that signs you in with no password. If you're new here, it starts your account."
      route="/auth/magic-link"
      sentTo={(email) => `A sign-in link is on its way to ${email}. It works once.`}
    />
  );
}

export function ForgotPasswordScreen(): ReactNode {
  return (
    <MailLinkScreen
      title="Forgot password"
      lead="We'll send a link for choosing a new password."
      route="/auth/forgot-password"
      sentTo={(email) => `If ${email} has an account, a link is on its way.`}
    />
  );
}
