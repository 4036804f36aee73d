import { useNavigation } from "@react-navigation/native";
import type { Action } from "@/components";
import { useMember } from "@/lib/session";
import type { Link } from "./manifest";
import { ADD_ACTIONS, placedFor } from "./registry";
import type { Navigation, TabName } from "./routes";

export function useLinks(links: Link[]): Action[] {
  const navigation = useNavigation<Navigation>();
  const { role, swimmerId } = useMember();
  return placedFor(role, links).map(({ icon, tone, title, hint, open }) => ({
    icon,
    tone,
    label: title(),
    hint: hint?.(),
    onPress: () => open(navigation, swimmerId ?? undefined),
  }));
}

/** What every area offers on this tab's add button. */
export const useAddActions = (tab: TabName): Action[] =>
  useLinks(ADD_ACTIONS.filter(({ tabs }) => tabs.includes(tab)));
