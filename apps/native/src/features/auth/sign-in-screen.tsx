import type { ReactNode } from "react";

import { Field } from "@/ui/field";
import { FormScreen } from "@/ui/stack-screen";

export function SignInScreen(): ReactNode {
  return (
    <FormScreen title="Sign in">
      <Field label="Email" />
    </FormScreen>
  );
}
