import { useState } from "react";
import { useServiceQuery } from "./useServiceQuery";

const PAGE_SIZE = 40;

/**
 * Like useServiceQuery, for a service function that returns at most params.limit rows. loadNextPage raises the
 * limit, and a change of params resets it.
 */
export function usePagedQuery(serviceFunction, params, topics) {
  const serializedParams = JSON.stringify(params);
  const [page, setPage] = useState({ serializedParams, limit: PAGE_SIZE });
  const limit = page.serializedParams === serializedParams ? page.limit : PAGE_SIZE;
  const query = useServiceQuery(serviceFunction, { ...params, limit }, topics);

  function loadNextPage() {
    if (query.data?.length === limit) setPage({ serializedParams, limit: limit + PAGE_SIZE });
  }

  return { ...query, loadNextPage };
}
