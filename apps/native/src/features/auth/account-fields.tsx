import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { type ReactNode, useState } from "react";

import { Field, type FieldProps } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";
import { displayNameProblem, emailProblem, passwordProblem } from "@shelf/rules/account";
import { MAX_LENGTH, MIN_LENGTH } from "@shelf/rules/limits";

type Props = Partial<FieldProps>;

interface OnSubmit {
  onSubmit: (field: { value: string }) => string | undefined;
}

export const CHECKS = {
  email: { onSubmit: ({ value }) => emailProblem(value) },
  displayName: { onSubmit: ({ value }) => displayNameProblem(value) },
  newPassword: { onSubmit: ({ value }) => passwordProblem(value) },
  password: { onSubmit: ({ value }) => (value === "" ? "Enter your password" : undefined) },
} satisfies Record<string, OnSubmit>;

export function EmailField(props: Props): ReactNode {
  return (
    <Field
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only beside a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField(props: Props): ReactNode {
  return (
    <Field
      label="Display name"
      hint="What other collectors see."
      autoComplete="nickname"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }: Props & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      hint={isNew ? `At least ${MIN_LENGTH.password} characters.` : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      // A new one that is too long gets an error, and is never truncated.
      maxLength={isNew ? undefined : MAX_LENGTH.password}
      after={
        <IconButton
          icon={shown ? IconEyeOff : IconEye}
          label={shown ? "Hide what you typed" : "Show what you typed"}
          tone="quiet"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
