import IconMailOff from "@tabler/icons-react-native/IconMailOff";
import IconMailOpened from "@tabler/icons-react-native/IconMailOpened";
import { useForm } from "@tanstack/react-form";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { goBack } from "@/lib/navigation";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { boundTo } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";
import { FormScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { tidyEmail } from "@shelf/rules/account";
import { MAX_LINKS_AN_HOUR } from "@shelf/rules/limits";

import { CHECKS, EmailField } from "./account-fields";

interface Props {
  title: string;
  lead: string;
  route: "/auth/magic-link" | "/auth/forgot-password";
  sentTo: (email: string) => string;
}

function MailLinkScreen({ title, lead, route, sentTo }: Props): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const health = useQuery({ queryKey: ["health"], queryFn: () => unwrap(api.GET("/health")) });
  const mail = useMutation({
    mutationFn: (body: { email: string }) => unwrap(api.POST(route, { body })),
  });
  const form = useForm({ defaultValues: { email }, onSubmit: ({ value }) => mail.mutate(value) });
  const submit = (): void => void form.handleSubmit();

  if (health.data?.mail === "none") {
    return (
      <FormScreen title={title}>
        <EmptyView
          icon={IconMailOff}
          title="This server sends no mail"
          hint="Ask whoever runs it for a link. Creating an account needs none."
          action={{ label: "Back to sign in", onPress: () => goBack("/sign-in") }}
        />
      </FormScreen>
    );
  }
  if (mail.isSuccess) {
    return (
      <FormScreen title={title}>
        <EmptyView
          icon={IconMailOpened}
          title="Check your email"
          hint={sentTo(tidyEmail(mail.variables.email))}
          action={{ label: "Send another", onPress: mail.reset }}
        />
        <Notice
          message={
            health.data?.mail === "log"
              ? "This server sends no mail. It prints each link in its log."
              : "Nothing after a few minutes? Look in your spam folder, or ask whoever runs this server."
          }
        />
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
      {failureCode(mail.error) === "RATE_LIMITED" ? (
        <Notice
          tone="danger"
          message="Too many links for now"
          detail={`An email gets up to ${MAX_LINKS_AN_HOUR} an hour. Use one that has arrived, or try again later.`}
        />
      ) : (
        <FailureNotice error={mail.error} />
      )}
    </FormScreen>
  );
}

export function MagicLinkScreen(): ReactNode {
  return (
    <MailLinkScreen
      title="Magic link"
      lead="We'll send a link that signs you in with no password. If you're new here, it starts your account."
      route="/auth/magic-link"
      sentTo={(email) => `A sign-in link should reach ${email} soon. It works once.`}
    />
  );
}

export function ForgotPasswordScreen(): ReactNode {
  return (
    <MailLinkScreen
      title="Forgot password"
      lead="We'll send a link for choosing a new password."
      route="/auth/forgot-password"
      sentTo={(email) => `If ${email} has an account, we'll try to mail it a link.`}
    />
  );
}
