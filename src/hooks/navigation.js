import { router } from "expo-router";

/** Closes the current screen. fallbackHref replaces a screen that has no history. */
export function closeScreen(fallbackHref = "/") {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Shows a tab, closing the screens above the tabs instead of pushing a second tab navigator. */
export function openTab(href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openTask(taskId) {
  router.navigate({ pathname: "/task/[id]", params: { id: taskId } });
}

/** params is { id }, or { id: "new", taskId } for a new note, which taskId optionally links to a task. */
export function openNote(params) {
  router.navigate({ pathname: "/note/[id]", params });
}
