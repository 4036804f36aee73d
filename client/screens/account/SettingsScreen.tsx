import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, RowGroup, Screen, Section } from "@/components";
import { MembershipRows } from "@/components/account/MembershipRows";
import { FormSheet, TextField, useZodForm } from "@/components/form";
import { usePendingWrites, useWrites } from "@/hooks/usePending";
import { useSave } from "@/hooks/useWrite";
import { signOut } from "@/lib/account";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";
import { membersApi } from "@shared/contract/members";

function ProfileSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const form = useZodForm(membersApi.updateProfile.body, { name });
  const save = useSave(membersApi.updateProfile);
  return (
    <FormSheet
      title={t("settings.profile")}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await save({ body, label: t("settings.renameLabel", body) });
        toast(t("common:saved"));
        onClose();
      }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("create.adminName.label")}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

const DELETIONS = {
  admin: { what: "academy", screen: "DeleteAcademy" },
  swimmer: { what: "myData", screen: "DeleteMyData" },
  coach: null,
} as const;

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("account");
  const member = useMember();
  const count = useWrites().length;
  const renames = usePendingWrites(membersApi.updateProfile);
  const name = renames.filter(({ state }) => state === "pending").at(-1)?.body.name ?? member.name;
  const [editing, setEditing] = useState(false);
  const deletion = DELETIONS[member.role];

  async function leave(): Promise<void> {
    const sure = await confirm({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsent", { count }) : t("signOut.message"),
      confirmLabel: t("signOut.action"),
      destructive: true,
    });
    if (sure) await signOut();
  }

  return (
    <Screen title={t("settings.title")} subtitle={member.email}>
      <RowGroup>
        <ListRow
          icon="user"
          title={t("settings.profile")}
          meta={name}
          onPress={() => setEditing(true)}
        />
        {member.role === "admin" && (
          <ListRow
            icon="home"
            title={t("academy.title")}
            meta={member.academyName}
            onPress={() => navigation.navigate("AcademySettings")}
          />
        )}
        {member.role !== "swimmer" && (
          <ListRow
            icon="users"
            title={t("coaches.title")}
            meta={t("coaches.hint")}
            onPress={() => navigation.navigate("Coaches")}
          />
        )}
        <ListRow
          icon="refresh-cw"
          title={t("sync.title")}
          meta={count > 0 ? t("sync.pendingCount", { count }) : t("sync.empty")}
          onPress={() => navigation.navigate("Sync")}
        />
      </RowGroup>
      <Section title={t("memberships.title")}>
        <MembershipRows>
          <ListRow
            icon="plus"
            title={t("memberships.add")}
            meta={t("memberships.addHint")}
            onPress={() => navigation.navigate("AddMembership")}
          />
        </MembershipRows>
      </Section>
      <Button
        variant="secondary"
        tone="bad"
        icon="log-out"
        label={t("signOut.action")}
        onPress={() => leave().catch(toastFailure)}
      />
      {deletion && (
        <RowGroup>
          <ListRow
            icon="trash-2"
            tone="bad"
            title={t(`deletion.${deletion.what}.title`)}
            meta={t(`deletion.${deletion.what}.hint`)}
            onPress={() => navigation.navigate(deletion.screen)}
          />
        </RowGroup>
      )}
      {editing && <ProfileSheet name={name} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
