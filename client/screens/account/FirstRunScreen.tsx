import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Section } from "@/components";
import { CreateAcademy } from "@/components/account/CreateAcademy";
import { JoinAcademy } from "@/components/account/JoinAcademy";
import { MembershipRows } from "@/components/account/MembershipRows";
import { OptionCards } from "@/components/account/OptionCards";
import { Question } from "@/components/account/Question";
import { signOut } from "@/lib/account";
import { toastFailure } from "@/lib/feedback";
import { useSession } from "@/lib/session";

type Way = "create" | "join";

/** Creates or joins an academy: a new user's first screen, and how a member adds another. */
export default function FirstRunScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { email, member, memberships } = useSession();
  const [way, setWay] = useState<Way>(member ? "join" : "create");
  const [started, setStarted] = useState(false);
  const Steps = way === "create" ? CreateAcademy : JoinAcademy;
  if (started) return <Steps onBack={() => setStarted(false)} />;

  return (
    <Question
      title={t(member ? "memberships.add" : "firstRun.title")}
      subtitle={t("firstRun.subtitle", { email })}
      next={{ label: t("common:next"), onPress: () => setStarted(true) }}
    >
      <OptionCards<Way>
        label={t("firstRun.title")}
        value={way}
        onChange={setWay}
        options={[
          {
            value: "create",
            icon: "flag",
            title: t("firstRun.create"),
            meta: t("firstRun.createHint"),
          },
          { value: "join", icon: "key", title: t("firstRun.join"), meta: t("firstRun.joinHint") },
        ]}
      />
      {!member && memberships.length > 0 && (
        <Section title={t("memberships.title")}>
          <MembershipRows />
        </Section>
      )}
      {!member && (
        <Button
          variant="text"
          label={t("firstRun.otherEmail")}
          onPress={() => signOut().catch(toastFailure)}
        />
      )}
    </Question>
  );
}
