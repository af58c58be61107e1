import { useNavigation } from "expo-router";
import { useEffect } from "react";

/**
 * Until the first navigation action, expo-router holds the partial state that it parsed from the launch URL, for which
 * router.canDismiss() is always false. An action that changes no parameter makes it store the complete state.
 */
export function useRouterStateHydration() {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setParams({});
  }, [navigation]);
}
