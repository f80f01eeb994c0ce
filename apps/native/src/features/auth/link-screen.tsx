import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { goHome } from "@/lib/navigation";
import { refreshAccount } from "@/lib/session";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { FailureNotice } from "@/ui/query-view";

import { AuthFrame } from "./auth-frame";
import { MagicLinkPage } from "./magic-link-page";
import { NewPasswordForm } from "./new-password-form";

/** The scheme in app.config.ts. */
const APP_LINK = "shelf://link";

interface LinkPageProps {
  token: string;
  children: ReactNode;
}

function ResetPasswordPage({ token, children }: LinkPageProps): ReactNode {
  async function reset(password: string): Promise<void> {
    await unwrap(api.POST("/auth/reset-password", { body: { token, password } }));
    // Every session has ended. If this device had one, the refusal ends it here too.
    await refreshAccount().catch(() => undefined);
  }
  return (
    <AuthFrame title="Choose a new password" lead="Saving it signs you out on every device.">
      <NewPasswordForm save={reset} />
      {children}
    </AuthFrame>
  );
}

function ConfirmEmailPage({ token, children }: LinkPageProps): ReactNode {
  const confirm = useMutation({
    mutationFn: () => unwrap(api.POST("/auth/confirm-email", { body: { token } })),
    onSuccess: () => {
      showToast("Email confirmed");
      goHome();
    },
  });
  return (
    <AuthFrame
      title="Confirm your email"
      lead="Confirm only if you created this Shelf account yourself."
    >
      <FailureNotice error={confirm.error} />
      <Button label="Confirm" busy={confirm.isPending} onPress={confirm.mutate} />
      {children}
    </AuthFrame>
  );
}

const LINK_PAGES = { magic: MagicLinkPage, reset: ResetPasswordPage, confirm: ConfirmEmailPage };

function isKind(kind: string): kind is keyof typeof LINK_PAGES {
  return Object.keys(LINK_PAGES).includes(kind);
}

/** Where every mailed link leads. */
export function LinkScreen(): ReactNode {
  const { kind = "", token } = useLocalSearchParams<{ kind?: string; token?: string }>();
  const leave = <Button variant="plain" label="Back to Shelf" onPress={goHome} />;

  if (!isKind(kind) || !token) {
    return (
      <AuthFrame
        title="This link is incomplete"
        lead="Open it from the email again, or ask for a new one."
      >
        {leave}
      </AuthFrame>
    );
  }
  const LinkPage = LINK_PAGES[kind];
  return (
    <LinkPage key={token} token={token}>
      {Platform.OS === "web" && (
        <Button
          variant="secondary"
          label="Open in the phone app"
          onPress={() =>
            window.location.assign(`${APP_LINK}?${new URLSearchParams({ kind, token })}`)
          }
        />
      )}
      {leave}
    </LinkPage>
  );
}
