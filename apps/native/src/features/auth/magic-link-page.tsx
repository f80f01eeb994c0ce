import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef } from "react";

import { api, unwrap } from "@/lib/api/client";
import { goHome } from "@/lib/navigation";
import { beginSession, setAccount } from "@/lib/session";
import { accountAtom } from "@/lib/session-state";
import { Button } from "@/ui/button";
import { FailureNotice } from "@/ui/query-view";

import { AuthFrame } from "./auth-frame";
import { NewPasswordForm } from "./new-password-form";
import { signOutAfterAsking } from "./sign-out";

async function setPassword(password: string): Promise<void> {
  await unwrap(api.POST("/auth/password", { body: { password } }));
  setAccount({ hasPassword: true });
}

/** Waits for a tap, because the link works once and a mail scanner may open it first. */
export function MagicLinkPage({
  token,
  children,
}: {
  token: string;
  children: ReactNode;
}): ReactNode {
  const account = useAtomValue(accountAtom);
  const granted = useRef<{ token: string; passwordRevoked: boolean }>(undefined);
  const signIn = useMutation({
    mutationFn: async () => {
      // If only the second step fails, trying again must not use the link again.
      const session =
        granted.current ?? (await unwrap(api.POST("/auth/magic-link/verify", { body: { token } })));
      granted.current = session;
      await beginSession(session.token);
      return session;
    },
  });
  const passwordRevoked = signIn.data?.passwordRevoked;

  if (passwordRevoked) {
    return (
      <AuthFrame
        title="Choose a new password"
        lead="You're signed in. Your email had never been confirmed, so the old password was removed to keep the account yours."
      >
        <NewPasswordForm save={setPassword} />
        <Button variant="plain" label="Not now" onPress={goHome} />
      </AuthFrame>
    );
  }
  if (account && signIn.isIdle) {
    return (
      <AuthFrame title="Already signed in" lead={`This device is signed in as ${account.email}.`}>
        <Button label="Go to my shelf" onPress={goHome} />
        <Button
          variant="secondary"
          label="Sign out to use this link"
          onPress={signOutAfterAsking}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title="Sign in to Shelf" lead="This link signs you in once, on one device.">
      <FailureNotice error={signIn.error} />
      <Button
        label="Sign in here"
        busy={signIn.isPending}
        onPress={() =>
          signIn.mutate(undefined, { onSuccess: (session) => session.passwordRevoked || goHome() })
        }
      />
      {children}
    </AuthFrame>
  );
}
