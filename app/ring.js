import { router, useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { RingView } from "@/components/alarms/RingView";
import { AppearanceProvider } from "@/components/shell/AppearanceProvider";
import { NotFoundView } from "@/components/ui/NotFoundView";
import { Screen } from "@/components/ui/Screen";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { closeScreen } from "@/hooks/navigation";
import { useAppStore, useSettings } from "@/hooks/useApp";

/** Shows the oldest ringing alarm. The route takes no parameters, so a link cannot make anything ring. */
export default function RingScreen() {
  const { accent } = useSettings();
  const isFocused = useIsFocused();
  const ring = useAppStore("ring", (state) => state.rings[0]);
  const isRinging = ring !== undefined;
  const [hasRung, setHasRung] = useState(isRinging);
  if (isRinging && !hasRung) setHasRung(true);

  usePreventRemove(isRinging, () => {});

  useEffect(() => {
    // A deep link pushes its screen on top without removing this one.
    if (isRinging && !isFocused) router.dismissTo("/ring");
    if (!isRinging && isFocused && hasRung) closeScreen("/alarms");
  }, [isRinging, isFocused, hasRung]);

  if (!hasRung) {
    return (
      <Screen>
        <NotFoundView icon="alarm" textKey="ring.idle" tabName="alarms" />
      </Screen>
    );
  }

  return (
    // Always dark, because it often lights up a dark room.
    <AppearanceProvider theme="dark" accent={accent}>
      <ScreenFrame>{isRinging && <RingView key={ring.alarm.id} ring={ring} />}</ScreenFrame>
    </AppearanceProvider>
  );
}
