import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, RowGroup, Screen, Section } from "@/components";
import { useMember } from "@/lib/session";
import { MORE_GROUPS } from "@/navigation/manifest";
import { MORE_ROWS } from "@/navigation/registry";
import { useLinks } from "@/navigation/useLinks";

function MoreGroup({ group }: { group: (typeof MORE_GROUPS)[number] }): ReactElement | null {
  const { t } = useTranslation("home");
  const links = useLinks(MORE_ROWS.filter((row) => row.group === group));
  if (links.length === 0) return null;
  return (
    <Section title={t(`more.${group}`)}>
      <RowGroup>
        {links.map(({ label, hint, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            meta={hint}
            icon={icon}
            tone={tone}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, role, academyName } = useMember();
  return (
    <Screen title={t("tabs.More")} subtitle={[name, t(`roles.${role}`), academyName].join(" · ")}>
      {MORE_GROUPS.map((group) => (
        <MoreGroup key={group} group={group} />
      ))}
    </Screen>
  );
}
