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

/** Control characters, and those that would turn the text after a name around. */
const CONTROLS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
/** What draws nothing, the blank Braille cell included. Emoji and some scripts need these between letters. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

export function tidyDisplayName(typed: string): string {
  const words = typed.split(/\s/).map((word) => word.replace(CONTROLS, ""));
  return words.filter(Boolean).join(" ");
}

export function displayNameProblem(typed: string): string | undefined {
  const [least, most] = [MIN_LENGTH.displayName, MAX_LENGTH.displayName];
  const lengthOf = (name: string): number => [...tidyDisplayName(name)].length;
  const visible = typed.replace(INVISIBLE, "");
  const tooShort = lengthOf(visible) < least;
  if (tooShort && visible !== typed) return `Use at least ${least} visible characters`;
  return tooShort || lengthOf(typed) > most ? `Use ${least} to ${most} characters` : undefined;
}

/** A bearer token without its signature. It names the session, and cannot act as it. */
export function sessionKeyOf(token: string): string {
  return token.replace(/\..*/, "");
}
