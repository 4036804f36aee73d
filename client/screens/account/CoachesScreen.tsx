import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Button, ListRow, QueryState, RowGroup, Screen, Section } from "@/components";
import { InviteCoachSheet } from "@/components/account/InviteCoachSheet";
import { useApiList } from "@/hooks/useApi";
import { useOnlineCall } from "@/hooks/useWrite";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import { invitesApi, type Member, membersApi } from "@shared/contract/members";
import { dayOf, formatDay } from "@shared/rules/calendar";

function OpenInvites(): ReactElement | null {
  const { t } = useTranslation("account");
  const { items } = useApiList(invitesApi.list, {}, { all: true, poll: true });
  const revoke = useOnlineCall(invitesApi.revoke);
  if (items.length === 0) return null;
  return (
    <Section title={t("coaches.openInvites")}>
      <RowGroup>
        {items.map(({ id, name, expiresAt }) => (
          <ListRow
            key={id}
            icon="mail"
            title={name || t("coaches.unnamed")}
            meta={t("coaches.expires", { day: formatDay(dayOf(Date.parse(expiresAt))) })}
            action={{
              icon: "x",
              label: t("coaches.revoke", { name: name || t("coaches.unnamed") }),
              onPress: () =>
                revoke.mutateAsync({ id }).then(() => toast(t("coaches.revoked")), toastFailure),
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function CoachesScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { role, academyName } = useMember();
  const isAdmin = role === "admin";
  const staff = useApiList(membersApi.list, {}, { all: true, poll: true });
  const removal = useOnlineCall(membersApi.remove);
  const [inviting, setInviting] = useState(false);

  async function remove({ uid, name }: Member): Promise<void> {
    const sure = await confirm({
      title: t("coaches.removeTitle", { name }),
      message: t("coaches.removeMessage"),
      confirmLabel: t("coaches.remove"),
      destructive: true,
    });
    if (!sure) return;
    await removal
      .mutateAsync({ id: uid })
      .then(() => toast(t("coaches.removed", { name })), toastFailure);
  }

  return (
    <Screen
      title={t("coaches.title")}
      subtitle={academyName}
      footer={
        isAdmin && (
          <Button icon="user-plus" label={t("coaches.invite")} onPress={() => setInviting(true)} />
        )
      }
    >
      <QueryState query={staff}>
        {(members) => (
          <RowGroup>
            {members.map((member) => (
              <ListRow
                key={member.uid}
                leading={<Avatar name={member.name} />}
                title={member.name}
                meta={`${t(`common:roles.${member.role}`)} · ${member.email}`}
                action={
                  isAdmin && member.role === "coach"
                    ? {
                        icon: "user-minus",
                        label: `${t("coaches.remove")} ${member.name}`,
                        onPress: () => remove(member),
                      }
                    : undefined
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {isAdmin && <OpenInvites />}
      {inviting && <InviteCoachSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
