import { useEffect, useState } from "react";
import { readCachedAppearance } from "@/services/appearance.service";
import { closeContext, openContext } from "@/services/context.service";
import { createStores } from "@/store";

/**
 * Opens the database and loads the stores. While that runs, both app and error are undefined.
 * appearance is the cached theme and accent, for screens that render without a database.
 * app.startRecovery closes the database and sets isRecovering in place of app, until retryStartup.
 */
export function useAppStartup(platform) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    const startup = startApp(platform, setResult);
    startup.then(setResult);
    return () => {
      startup.then(({ app }) => app && closeContext(app.context));
    };
  }, [platform, attemptCount]);

  return { ...result, retryStartup: () => setAttemptCount(attemptCount + 1) };
}

async function startApp(platform, setResult) {
  const appearance = await readCachedAppearance(platform);
  let context = null;

  async function startRecovery() {
    setResult({ appearance: await readCachedAppearance(platform), isRecovering: true });
    await closeContext(context);
  }

  try {
    context = await openContext(platform);
    return { appearance, app: { context, stores: await createStores(context), startRecovery } };
  } catch (error) {
    if (context) await closeContext(context);
    return { appearance, error };
  }
}
