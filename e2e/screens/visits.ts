import { readdirSync } from "node:fs";
import path from "node:path";
import { EVERYONE, PANEL_TABS } from "@/navigation/manifest";

const FOLDER = path.join(__dirname, "../../client/navigation/areas");
const AREAS: any[] = readdirSync(FOLDER).flatMap((file) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a new area needs no entry here
  Object.values(require(path.join(FOLDER, file))),
);

const TABS = [
  { name: "Home", roles: EVERYONE },
  ...AREAS.flatMap((area) => area.tabs ?? []),
  { name: "More", roles: EVERYONE },
].map((tab) => ({ ...tab, path: tab.name.toLowerCase() }));

const SCREENS = AREAS.flatMap((area) => Object.entries<any>(area.screens)).flatMap(
  ([name, screen]) =>
    name === "Swimmer"
      ? PANEL_TABS.map((tab) => ({
          ...screen,
          name: `${name}-${tab}`,
          path: `${screen.path}?tab=${tab}`,
        }))
      : [{ ...screen, name }],
);

const PARAMETER = /:(\w+)/g;
export const parametersOf = (route) => [...route.matchAll(PARAMETER)].map(([, key]) => key);

/** Every tab, screen and swimmer's panel that the manifests offer this audience. */
export const screensFor = (audience) =>
  [...TABS, ...SCREENS].filter(({ roles }) => roles.includes(audience));

export const addressOf = (route, ids) =>
  `/app/${route.replace(PARAMETER, (_, key) => {
    if (!ids[key]) throw new Error(`The walk has no ${key} to open ${route} with`);
    return ids[key];
  })}`;
