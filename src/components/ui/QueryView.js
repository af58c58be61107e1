import { LoadError } from "./LoadError";
import { Skeleton } from "./Skeleton";

/** Renders the error or loading state of a useServiceQuery result, and otherwise children(data). */
export function QueryView({ query, skeleton = <Skeleton />, children }) {
  if (query.error) return <LoadError onRetry={query.reload} />;
  if (query.data === undefined) return skeleton;
  return children(query.data);
}
