import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef } from "react";
import { type TextInput, View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { beginSession } from "@/lib/session";
import { expiredAccountAtom } from "@/lib/session-state";
import { Button } from "@/ui/button";
import { boundTo } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { FailureNotice } from "@/ui/query-view";
import { Text } from "@/ui/text";

import { CHECKS, EmailField, PasswordField } from "./account-fields";
import { AuthFrame } from "./auth-frame";

export function SignInScreen(): ReactNode {
  const expired = useAtomValue(expiredAccountAtom);
  const passwordInput = useRef<TextInput>(null);
  const signIn = useMutation({
    mutationFn: async (body: { email: string; password: string }) =>
      beginSession((await unwrap(api.POST("/auth/sign-in", { body }))).token),
  });
  const form = useForm({
    defaultValues: { email: expired?.email ?? "", password: "" },
    onSubmit: ({ value }) => signIn.mutate(value),
  });

  const submit = (): void => void form.handleSubmit();
  const open = (pathname: string): void =>
    router.push({ pathname, params: { email: form.state.values.email } });

  return (
    <AuthFrame title="Shelf" lead="Every disc and tape you own, in one place.">
      {expired && (
        <Notice
          tone="info"
          message="Your session has ended"
          detail={
            failureCode(signIn.error) === "WRONG_CREDENTIALS"
              ? "If the server has lost your account, create it again with the same email, and this device will offer your shelf back."
              : "Sign in again. Changes that were waiting to sync are still on this device."
          }
        />
      )}
      <form.Field name="email" validators={CHECKS.email}>
        {(field) => (
          <EmailField
            {...boundTo(field)}
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() =>
              form.state.values.password ? submit() : passwordInput.current?.focus()
            }
          />
        )}
      </form.Field>
      <form.Field name="password" validators={CHECKS.password}>
        {(field) => (
          <PasswordField {...boundTo(field)} ref={passwordInput} onSubmitEditing={submit} />
        )}
      </form.Field>
      <FailureNotice error={signIn.error} />
      <View className="mt-1 gap-2">
        <Button label="Sign in" busy={signIn.isPending} onPress={submit} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            small
            variant="plain"
            label="Send me a magic link"
            onPress={() => open("/magic-link")}
          />
          <Button
            small
            variant="plain"
            label="Forgot password?"
            onPress={() => open("/forgot-password")}
          />
        </View>
      </View>
      <View className="gap-3 border-t border-line pt-5">
        <Text tone="quiet" className="text-center">
          New to Shelf?
        </Text>
        <Button variant="secondary" label="Create an account" onPress={() => open("/sign-up")} />
      </View>
    </AuthFrame>
  );
}
