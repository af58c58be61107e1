import { NotFoundView } from "@/components/ui/NotFoundView";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundView icon="compass" textKey="common.notFound" tabName="tasks" />
    </Screen>
  );
}
