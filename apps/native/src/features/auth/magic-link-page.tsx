import { useMutation, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef } from "react";

import { api, unwrap } from "@/lib/api/client";
import { goHome } from "@/lib/navigation";
import { beginSession, setPassword } from "@/lib/session";
import { accountAtom } from "@/lib/session-state";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";

import { AuthFrame } from "./auth-frame";
import { NewPasswordForm } from "./new-password-form";
import { signOutAfterAsking } from "./sign-out";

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
  const check = useQuery({
    queryKey: ["magic-link", token],
    queryFn: () => unwrap(api.POST("/auth/magic-link/check", { body: { token } })),
    enabled: !account && signIn.isIdle,
  });

  async function signInOnceWarned(): Promise<void> {
    const mayGoOn = check.data || (await check.refetch()).data?.revokesPassword === false;
    if (mayGoOn)
      signIn.mutate(undefined, { onSuccess: (session) => session.passwordRevoked || goHome() });
  }

  if (signIn.data?.passwordRevoked) {
    return (
      <AuthFrame
        title="Choose a new password"
        lead="You're signed in, and your old password no longer works."
      >
        <NewPasswordForm save={(password) => setPassword({ password })} />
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
      {check.data?.revokesPassword && (
        <Notice
          tone="amber"
          message="This will remove your password"
          detail="Your email was never confirmed, so someone else could have chosen it. Your other devices will be signed out. Your shelf stays, and you can choose a new password next."
        />
      )}
      <FailureNotice error={signIn.error ?? check.error} />
      <Button
        label="Sign in here"
        busy={signIn.isPending || check.isFetching}
        onPress={signInOnceWarned}
      />
      {children}
    </AuthFrame>
  );
}
