import { unsentAtom } from "@/features/chat/unsent";
import { unsentCount } from "@/lib/collection/actions";
import { counted } from "@/lib/locale";
import { signOut } from "@/lib/session";
import { store } from "@/lib/store";
import { askToConfirm } from "@/ui/confirm";

export async function signOutAfterAsking(): Promise<void> {
  const unsent = unsentCount() + store.get(unsentAtom).length;
  const agreed = await askToConfirm(
    unsent > 0
      ? {
          title: "Sign out and lose unsent changes?",
          message: `${counted(unsent, "change")} on this device never reached the server, and will be lost.`,
          confirmLabel: "Sign out anyway",
          destructive: true,
        }
      : {
          title: "Sign out?",
          message: "Your shelf stays on the server and is removed from this device.",
          confirmLabel: "Sign out",
        },
  );
  if (agreed) await signOut();
}
