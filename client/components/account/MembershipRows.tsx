import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { switchMembership } from "@/hooks/account";
import { useColors } from "@/hooks/useColors";
import { toastFailure } from "@/lib/feedback";
import { useSession } from "@/lib/session";
import { Avatar } from "../Avatar";
import { RowGroup } from "../Card";
import { ListRow } from "../ListRow";
import { StatusPill } from "../StatusPill";

/** This email's memberships; tapping another one switches to it. */
export function MembershipRows({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { member, memberships } = useSession();
  const { accent } = useColors();
  const [opening, setOpening] = useState<string | null>(null);

  async function open(uid: string): Promise<void> {
    if (opening) return;
    setOpening(uid);
    await switchMembership(uid).catch(toastFailure);
    setOpening(null);
  }

  return (
    <RowGroup>
      {memberships.map(({ uid, name, role, academyName }) => (
        <ListRow
          key={uid}
          leading={<Avatar name={name} />}
          title={name}
          meta={`${t(`common:roles.${role}`)} · ${academyName}`}
          trailing={
            uid === member?.uid ? (
              <StatusPill icon="check" tone="good" label={t("memberships.current")} />
            ) : (
              uid === opening && (
                <ActivityIndicator aria-label={t("common:loading")} color={accent} />
              )
            )
          }
          onPress={uid === member?.uid ? undefined : () => open(uid)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
