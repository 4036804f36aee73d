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

const twoFrames = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/** Runs in the page. A strip that scrolls sideways may be wider than the window. */
function overflowingText() {
  const inStrip = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || inStrip(element.parentElement));
  return [...document.querySelectorAll("#root *")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !element.closest("svg g");
    })
    .filter((element) => !inStrip(element.parentElement))
    .map((element) => element.textContent.slice(0, 60))
    .slice(0, 1);
}

/** Runs in the page. A missing translation shows as its key, and a missing value by name. */
function rawWords() {
  const labels = [...document.querySelectorAll("[aria-label]")].map(({ ariaLabel }) => ariaLabel);
  return [document.body.innerText, ...labels]
    .flatMap((text) => text.split(/\s+/))
    .filter((word) => /^[a-z]{2,}([.:][a-z]\w+)+$|\{\{|undefined|NaN|^\[object$/i.test(word))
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
export async function inspectorOf(page, pictureName) {
  const faults = [];
  const requests = new Set();
  let screen = "start";
  let scheme = "light";
  const note = (found) => faults.push(...found.map((fault) => `${screen}: ${fault}`));
  page.on("pageerror", (error) => note([error.message]));
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  page.on("response", (answer) => answer.status() >= 400 && note([`refused ${answer.url()}`]));

  const main = page.getByRole("main").last();
  const spinners = page.getByRole("progressbar", { name: "Loading", exact: true });
  async function settle() {
    await expect(async () => {
      await twoFrames(page);
      expect([requests.size, await spinners.count(), await main.count()]).toEqual([0, 0, 1]);
    }, screen).toPass({ intervals: [20], timeout: 25_000 });
  }

  async function flipScheme() {
    scheme = scheme === "light" ? "dark" : "light";
    await page.emulateMedia({ colorScheme: scheme });
    await twoFrames(page);
    await expect(main).toHaveCSS("background-color", rgbOf(CANVAS[scheme]));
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
    note(await page.evaluate(seriousFindings, {}));
    await takePictures();
    await flipScheme();
    note(await page.evaluate(seriousFindings, { runOnly: ["color-contrast"] }));
    await takePictures();
  }

  return { inspect, faults };
}
