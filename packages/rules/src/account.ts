import { MAX_LENGTH, MIN_LENGTH } from "./limits";

// Each check gives the sentence to show beside its field, or nothing when the value is fine.

export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function emailProblem(typed: string): string | undefined {
  const email = tidyEmail(typed);
  if (email === "") return "Enter your email";
  const wellFormed =
    email.length <= MAX_LENGTH.email && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
  return wellFormed ? undefined : "Enter an email like name@example.com";
}

export function passwordProblem(password: string): string | undefined {
  if (password.length < MIN_LENGTH.password)
    return `Use at least ${MIN_LENGTH.password} characters`;
  if (password.length > MAX_LENGTH.password) return `Use at most ${MAX_LENGTH.password} characters`;
  return undefined;
}

export function tidyDisplayName(typed: string): string {
  return typed.trim().replace(/\s+/g, " ");
}

export function displayNameProblem(typed: string): string | undefined {
  const { length } = [...tidyDisplayName(typed)];
  const fits = length >= MIN_LENGTH.displayName && length <= MAX_LENGTH.displayName;
  return fits ? undefined : `Use ${MIN_LENGTH.displayName} to ${MAX_LENGTH.displayName} characters`;
}
