import { useNavigation } from "@react-navigation/native";
import type { Action } from "@/components";
import { useMember } from "@/lib/session";
import type { Link } from "./manifest";
import { ADD_ACTIONS, placedFor } from "./registry";
import type { Navigation, TabName } from "./routes";

export function useLinks(links: Link[], onOpen?: (link: Link) => void): Action[] {
  const navigation = useNavigation<Navigation>();
  const { role, swimmerId } = useMember();
  return placedFor(role, links).map((link) => ({
    icon: link.icon,
    tone: link.tone,
    label: link.title(),
    hint: link.hint?.(),
    onPress() {
      onOpen?.(link);
      link.open(navigation, swimmerId ?? undefined);
    },
  }));
}

/** What every area offers on this tab's add button. */
export const useAddActions = (tab: TabName, onOpen?: (link: Link) => void): Action[] =>
  useLinks(
    ADD_ACTIONS.filter(({ tabs }) => tabs.includes(tab)),
    onOpen,
  );
