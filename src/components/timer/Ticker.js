import { useCurrentTime } from "@/hooks/useCurrentTime";

/**
 * Renders children(nowMs) at each multiple of intervalMs from originMs, so that a tick renders nothing else. A timer
 * that is not running passes a null originMs, which stops the ticks and makes nowMs null.
 */
export function Ticker({ intervalMs, originMs, children }) {
  if (originMs === null) return children(null);

  // The key discards the time read for the previous origin.
  return (
    <RunningTicker key={originMs} intervalMs={intervalMs} originMs={originMs}>
      {children}
    </RunningTicker>
  );
}

function RunningTicker({ intervalMs, originMs, children }) {
  return children(useCurrentTime(intervalMs, originMs));
}
