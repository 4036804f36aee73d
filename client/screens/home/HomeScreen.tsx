import type { ReactElement } from "react";
import { Screen } from "@/components";
import { useMember } from "@/lib/session";
import { HOME_SECTIONS, placedFor } from "@/navigation/registry";
import { useAddActions } from "@/navigation/useLinks";

export default function HomeScreen(): ReactElement {
  const { academyName, role } = useMember();
  return (
    <Screen title={academyName} add={useAddActions("Home")}>
      {placedFor(role, HOME_SECTIONS).map(({ key, Component }) => (
        <Component key={key} />
      ))}
    </Screen>
  );
}
