import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { watchTopics } from "@/services/changes.service";
import { useServiceContext } from "./useApp";

/**
 * Reads data that one screen needs: serviceFunction(context, params). It loads when the screen gains focus, when
 * params change and after each change to topics, and does nothing while the screen is hidden.
 *
 * data is undefined until the first result and keeps the previous result during a reload. params must be
 * JSON-serializable; serviceFunction and topics must be defined at module level.
 */
export function useServiceQuery(serviceFunction, params, topics) {
  const context = useServiceContext();
  const [data, setData] = useState(undefined);
  const [error, setError] = useState(null);
  const latestRequestId = useRef(0);
  const serializedParams = JSON.stringify(params);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    try {
      const result = await serviceFunction(context, JSON.parse(serializedParams));
      if (requestId !== latestRequestId.current) return;

      setData(result);
      setError(null);
    } catch (caughtError) {
      if (requestId === latestRequestId.current) setError(caughtError);
    }
  }, [context, serviceFunction, serializedParams]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return watchTopics(context, topics, reload);
    }, [context, topics, reload]),
  );

  return { data, error, reload };
}
