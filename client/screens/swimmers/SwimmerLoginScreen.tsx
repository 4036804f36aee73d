import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  Section,
  Text,
  WhenLoaded,
} from "@/components";
import { InviteCard } from "@/components/swimmers/InviteCard";
import { useSwimmer } from "@/hooks/swimmers";
import { useApiList } from "@/hooks/useApi";
import { useOnlineCall } from "@/hooks/useWrite";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";
import { membersApi, type Member } from "@shared/contract/members";
import { swimmersApi, type Swimmer } from "@shared/contract/swimmers";

function LinkedEmails({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation("swimmers");
  const mayUnlink = useMember().role === "admin";
  const logins = useApiList(membersApi.list, { query: { swimmerId: swimmer.id } }, { all: true });
  const remove = useOnlineCall(membersApi.remove);

  async function unlink({ uid, email }: Member): Promise<void> {
    const sure = await confirm({
      title: t("login.unlinkEmail", { email }),
      message: t("login.unlinkMessage", { name: swimmer.name }),
      confirmLabel: t("login.unlink"),
      destructive: true,
    });
    if (!sure) return;
    remove.mutate(
      { id: uid },
      { onSuccess: () => toast(t("login.unlinked")), onError: toastFailure },
    );
  }

  const row = (login: Member): ReactElement => {
    const label = t("login.unlinkEmail", { email: login.email });
    const action = {
      icon: "user-x",
      tone: "bad",
      label,
      onPress: () => void unlink(login),
    } as const;
    return (
      <ListRow
        key={login.uid}
        icon="mail"
        title={login.email}
        action={mayUnlink ? action : undefined}
      />
    );
  };
  return (
    <QueryState query={logins}>
      {(members) =>
        members.length > 0 ? (
          <RowGroup>{members.map(row)}</RowGroup>
        ) : (
          <EmptyState icon="mail" message={t("login.none")} />
        )
      }
    </QueryState>
  );
}

export default function SwimmerLoginScreen({ route }: ScreenProps<"SwimmerLogin">): ReactElement {
  const { t } = useTranslation("swimmers");
  const { swimmerId } = route.params;
  const invite = useOnlineCall(swimmersApi.reissueInvite);
  return (
    <WhenLoaded query={useSwimmer(swimmerId)} title={t("login.title")}>
      {(swimmer) => (
        <Screen title={t("login.title")} subtitle={swimmer.name}>
          {invite.data && <InviteCard name={swimmer.name} code={invite.data.code} />}
          <Button
            variant={invite.data ? "secondary" : "primary"}
            icon="key"
            label={t("login.issue")}
            busy={invite.isPending}
            onPress={() => invite.mutate({ id: swimmerId }, { onError: toastFailure })}
          />
          <Text variant="meta">{t("login.issueHint")}</Text>
          <Section title={t("login.linked")}>
            <LinkedEmails swimmer={swimmer} />
          </Section>
        </Screen>
      )}
    </WhenLoaded>
  );
}
