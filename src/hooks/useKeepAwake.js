import { useEffect, useId } from "react";
import { usePlatform } from "./useApp";

export function useKeepAwake(isActive) {
  const { keepAwake } = usePlatform();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return undefined;

    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isActive, keepAwake, tag]);
}
