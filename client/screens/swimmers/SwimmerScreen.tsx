import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Button, IconButton, Screen, ScrollTabs, WhenLoaded } from "@/components";
import { useSwimmer } from "@/hooks/swimmers";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { PANEL_TABS } from "@/navigation/manifest";
import { PANELS, placedFor } from "@/navigation/registry";
import type { ScreenProps } from "@/navigation/routes";
import { ageOn } from "@shared/rules/calendar";

/** The 360 view: a frame for the panels that each area brings. */
export default function SwimmerScreen({ route, navigation }: ScreenProps<"Swimmer">): ReactElement {
  const { t } = useTranslation("swimmers");
  const { role } = useMember();
  const today = useToday();
  const { swimmerId } = route.params;
  const tab = PANEL_TABS.find((known) => known === route.params.tab) ?? "overview";
  const panels = placedFor(role, PANELS).filter((panel) => panel.tab === tab);
  return (
    <WhenLoaded query={useSwimmer(swimmerId)} title={t("profile.title")}>
      {({ name, photoUrl, code, batchName, dob }) => (
        <Screen
          title={name}
          subtitle={[code, t("age", { count: ageOn(dob, today) }), batchName].join(" · ")}
          leading={<Avatar name={name} photoUrl={photoUrl} size={64} />}
          actions={
            <>
              <Button
                variant="text"
                label={t("card.title")}
                onPress={() => navigation.navigate("IdCard", { swimmerId })}
              />
              {role !== "swimmer" && (
                <IconButton
                  icon="edit-2"
                  label={t("form.editTitle")}
                  onPress={() => navigation.navigate("SwimmerForm", { swimmerId })}
                />
              )}
            </>
          }
        >
          <ScrollTabs
            label={t("profile.tabs")}
            options={PANEL_TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
            value={tab}
            onChange={(chosen) => navigation.setParams({ tab: chosen })}
          />
          {panels.map(({ key, Component }) => (
            <Component key={`${swimmerId}:${key}`} swimmerId={swimmerId} />
          ))}
        </Screen>
      )}
    </WhenLoaded>
  );
}
