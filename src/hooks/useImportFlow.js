import { useRef, useState } from "react";
import { createStore } from "zustand/vanilla";
import { InvalidBackupError } from "@/domain/backupFormat";
import { readBackup } from "@/services/import.service";

/** Rendering shares the JavaScript thread with the import, so each update delays it. */
const PROGRESS_INTERVAL_MS = 200;

/**
 * Holds the steps of importing one file. It takes platform as a parameter, because it also runs without a database.
 *
 * status    other fields
 * idle
 * reading
 * invalid   error, an InvalidBackupError
 * ready     file, backup, hasWriteFailed
 * writing
 *
 * progressStore holds the completed fraction of reading or writing. It is a store so that only its bar renders again.
 */
export function useImportFlow(platform) {
  const [state, setState] = useState({ status: "idle" });
  const [progressStore] = useState(() => createStore(() => 0));
  const stepController = useRef(null);
  const isPickerOpen = useRef(false);

  /** Aborts the previous step. The returned setStepState does nothing once this step is aborted. */
  function startStep(status) {
    stepController.current?.abort();
    stepController.current = new AbortController();
    const { signal } = stepController.current;
    const setStepState = (nextState) => !signal.aborted && setState(nextState);
    let reportedAtMs = Date.now();

    function onProgress(progress) {
      const isDue = progress === 1 || Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS;
      if (signal.aborted || !isDue) return;

      reportedAtMs = Date.now();
      progressStore.setState(progress);
    }

    progressStore.setState(0);
    setStepState({ status });
    return { signal, setStepState, onProgress };
  }

  async function pickFile() {
    // The picker rejects the second call of a double tap.
    if (isPickerOpen.current) return;

    isPickerOpen.current = true;
    try {
      const file = await platform.files.pickFile();
      if (file) openFile(file);
    } catch (error) {
      setState(toInvalidState(error));
    } finally {
      isPickerOpen.current = false;
    }
  }

  async function openFile(file) {
    const { setStepState, onProgress } = startStep("reading");
    try {
      setStepState({ status: "ready", file, backup: await readBackup(file, onProgress), hasWriteFailed: false });
    } catch (error) {
      setStepState(toInvalidState(error));
    }
  }

  /**
   * Calls write(backup, { signal, onProgress }) and resolves to "completed", "cancelled" or "failed". After a
   * completed write, the status stays "writing" until closeImport.
   */
  async function writeBackup(write) {
    const { signal, setStepState, onProgress } = startStep("writing");
    try {
      await write(state.backup, { signal, onProgress });
      return "completed";
    } catch (error) {
      if (signal.aborted) return "cancelled";

      console.warn(`Failed to import "${state.file.name}"`, error);
      setStepState({ ...state, hasWriteFailed: true });
      return "failed";
    }
  }

  return {
    ...state,
    isActive: state.status !== "idle",
    progressStore,
    pickFile,
    openFile,
    writeBackup,
    closeImport: () => startStep("idle"),
  };
}

/** The picker rejects when a provider cannot deliver the file, and iOS rejects the read of a file that is not text. */
function toInvalidState(error) {
  return {
    status: "invalid",
    error: error instanceof InvalidBackupError ? error : new InvalidBackupError("unreadable"),
  };
}
