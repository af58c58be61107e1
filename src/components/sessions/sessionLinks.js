import { router } from "expo-router";

export function openSession(id) {
  router.navigate({ pathname: "/session/[id]", params: { id } });
}

/** taskId preselects the new session's task. */
export function openNewSession(taskId) {
  router.navigate({ pathname: "/session/[id]", params: { id: "new", ...(taskId && { taskId }) } });
}

/** taskId limits the history to one task. */
export function openSessionHistory(taskId) {
  router.navigate({ pathname: "/sessions", params: taskId ? { taskId } : {} });
}
