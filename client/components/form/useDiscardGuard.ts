import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmDiscard } from "./useSubmit";

/** Asks before the screen closes with unsaved changes. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
