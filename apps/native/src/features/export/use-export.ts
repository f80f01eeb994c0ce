import { useState } from "react";

import { requestSync } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import { deviceLocale, today } from "@/lib/locale";
import { useAccount } from "@/lib/session";
import { shareCsv, sharePdf } from "@/lib/share-file";
import { store } from "@/lib/store";
import { shelfAsCsv } from "@shelf/rules/export-csv";
import { shelfAsReport } from "@shelf/rules/report/report";

const LONGEST_SYNC_MS = 8000;

type FileKind = "PDF" | "CSV";

interface ExportState {
  making?: FileKind;
  /** What went wrong with the latest file. */
  problem?: { tone: "amber" | "danger"; message: string; detail: string };
}

/** Whether the device now has all that the server has. */
function syncInTime(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LONGEST_SYNC_MS);
    void requestSync().then(() => {
      clearTimeout(timer);
      resolve(store.get(collectionStateAtom).problem === null);
    });
  });
}

export function useExport(
  scheduleAbove: Record<string, number>,
): ExportState & { start: (kind: FileKind) => void } {
  const { displayName, email } = useAccount();
  const [state, setState] = useState<ExportState>({});

  async function make(kind: FileKind): Promise<ExportState["problem"]> {
    const synced = await syncInTime();
    const { items } = store.get(collectionStateAtom);
    const day = today();
    const owner = displayName === null ? email : `${displayName} (${email})`;
    const options = { owner, day, locale: deviceLocale, scheduleAbove };
    if (kind === "CSV") await shareCsv(`shelf-${day}`, shelfAsCsv(items));
    else await sharePdf(`shelf-${day}`, shelfAsReport(items, options));
    if (synced) return undefined;
    return {
      tone: "amber",
      message: "Couldn't sync first",
      detail: `The ${kind} has what is on this device, and may lack recent changes from others.`,
    };
  }

  async function start(kind: FileKind): Promise<void> {
    setState({ making: kind });
    try {
      setState({ problem: await make(kind) });
    } catch (error) {
      const detail = error instanceof Error ? error.message : String(error);
      setState({
        problem: { tone: "danger", message: `The ${kind} couldn't be made. Try again.`, detail },
      });
    }
  }

  return { ...state, start };
}
