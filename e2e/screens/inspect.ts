import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { DARK, LIGHT } from "@/constants/colors";

export const NARROW = { width: 360, height: 780 };
const PICTURED = [NARROW, { width: 390, height: 844 }, { width: 1280, height: 800 }];
const FAILURES = /^(Something went wrong|That didn't load|Access denied)$/;
const CANVAS = { light: LIGHT.canvas, dark: DARK.canvas };
const rgbOf = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(", ")})`;

/** Runs in the page. The screen is in these colours, and has shown no spinner for three frames. */
function isDrawn(canvas) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const [main] = shown("[role=main]");
  const ready =
    main &&
    getComputedStyle(main).backgroundColor === canvas &&
    shown("[aria-label=Loading]").length === 0;
  const counter = window as any;
  counter.calmFrames = ready ? (counter.calmFrames ?? 0) + 1 : 0;
  return ready && counter.calmFrames % 3 === 0;
}

/** Runs in the page. A strip that scrolls sideways may be wider than the window. */
function overflowingText() {
  const inStrip = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || inStrip(element.parentElement));
  return [...document.querySelectorAll("#root *")]
    .filter((element) => element.textContent.trim() || element.matches("input, [role]"))
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1);
    })
    .filter((element) => !inStrip(element.parentElement))
    .map((element) => element.textContent.slice(0, 60) || element.ariaLabel)
    .slice(0, 1);
}

/** Runs in the page. */
const hasStrayAddButton = () =>
  [...document.querySelectorAll("[data-testid=add-button]")].some(
    (button) =>
      button.checkVisibility() && button.getBoundingClientRect().bottom < innerHeight * 0.75,
  );

/** Runs in the page. A missing translation shows as its key, and a missing value by name. */
function rawWords() {
  const labels = [...document.querySelectorAll("[aria-label]")].map(({ ariaLabel }) => ariaLabel);
  return [document.body.innerText, ...labels]
    .flatMap((text) => text.split(/\s+/))
    .filter((word) => /^[a-z]\w+([.:][a-zA-Z]\w+)+$|\{\{|undefined|NaN|^\[object$/.test(word))
    .filter((word) => !/\.(csv|dat|txt)$/.test(word));
}

/** Runs in the page. */
async function seriousFindings(options) {
  const { violations } = await (window as any).axe.run({ ...options, resultTypes: ["violations"] });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Moves about an open app without reloading it, and gathers each screen's faults. */
export async function inspectorOf(page, pictureName, { lightOnly = false } = {}) {
  const faults = [];
  const requests = new Set();
  let screen = "start";
  let scheme = "light";
  const note = (found) => faults.push(...found.map((fault) => `${screen}: ${fault}`));
  page.on("pageerror", (error) => note([error.message]));
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));

  async function settle() {
    do await page.waitForFunction(isDrawn, rgbOf(CANVAS[scheme]));
    while (requests.size > 0);
  }

  async function flipScheme() {
    scheme = scheme === "light" ? "dark" : "light";
    await page.emulateMedia({ colorScheme: scheme });
    await settle();
  }

  async function takePictures() {
    if (!process.env.SCREENSHOTS) return;
    for (const size of PICTURED.toReversed()) {
      await page.setViewportSize(size);
      await settle();
      const file = `${pictureName}-${screen}-${size.width}-${scheme}.png`;
      await page.screenshot({ path: path.join(process.env.SCREENSHOTS, file) });
    }
  }

  await settle();
  // This leaves axe in the page. Loading it again for each screen would double the walk's time.
  await new AxeBuilder({ page }).setLegacyMode().withRules("document-title").analyze();

  async function inspect(name, address) {
    screen = name;
    await page.evaluate((to) => {
      history.replaceState(null, "", to);
      dispatchEvent(new PopStateEvent("popstate"));
    }, address);
    await settle();
    expect(new URL(page.url()).pathname, name).toBe(address.split("?")[0]);
    note(await page.getByText(FAILURES).allInnerTexts());
    note((await page.evaluate(overflowingText)).map((text) => `overflows at "${text}"`));
    note((await page.evaluate(rawWords)).map((word) => `shows "${word}"`));
    if (await page.evaluate(hasStrayAddButton)) note(["the add button is not at the bottom"]);
    note(await page.evaluate(seriousFindings, {}));
    await takePictures();
    if (lightOnly && !process.env.SCREENSHOTS) return;
    await flipScheme();
    note(await page.evaluate(seriousFindings, { runOnly: ["color-contrast"] }));
    await takePictures();
  }

  return { inspect, faults };
}
