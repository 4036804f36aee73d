import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, test, vi } from "vitest";
import { newEmail, startServer } from "./harness";

const server = await startServer();
const { nobody } = server;
const requestCode = (email, via = nobody) => via.send("POST", "/auth/otp/request", { email });
const verify = (email, code, via = nobody) => via.send("POST", "/auth/otp/verify", { email, code });
const refresh = (refreshToken) => nobody.send("POST", "/auth/refresh", { refreshToken });
const wrong = (code) => (code === "000000" ? "000001" : "000000");
const later = (minutes) => server.setTime(server.platform.clock() + minutes * 60_000);

async function codeAfterWrongTries(email, tries) {
  await requestCode(email);
  const code = server.codeFor(email);
  for (let n = 0; n < tries; n += 1) expect((await verify(email, wrong(code))).status).toBe(400);
  return code;
}

test("P4: a code works once, for ten minutes and five tries", async () => {
  const email = newEmail();
  const code = await codeAfterWrongTries(email, 4);
  expect((await verify(email.toUpperCase(), code)).body.member).toBeNull();
  expect((await verify(email, code)).status).toBe(400);
  expect((await verify(email, await codeAfterWrongTries(email, 5))).status).toBe(400);
  const stale = await codeAfterWrongTries(email, 0);
  later(10);
  expect((await verify(email, stale)).status).toBe(400);
});

test("P4: an address gets five sends an hour and twenty wrong tries a day", async () => {
  const email = newEmail();
  for (let n = 0; n < 4; n += 1) await codeAfterWrongTries(email, 5);
  expect((await verify(email, await codeAfterWrongTries(email, 0))).status).toBe(429);
  expect((await requestCode(email)).status).toBe(429);
  later(24 * 60);
  expect((await verify(email, await codeAfterWrongTries(email, 0))).status).toBe(200);
});

test("P3: refresh tokens rotate, repeat after a lost answer, and end at sign-out", async () => {
  const { admin } = await server.academy();
  const first = (await refresh(admin.refreshToken)).body.refreshToken;
  expect(first).not.toBe(admin.refreshToken);
  expect((await refresh(admin.refreshToken)).body.refreshToken).toBe(first);
  const second = (await refresh(first)).body.refreshToken;
  expect((await refresh(admin.refreshToken)).status).toBe(401);
  await nobody.post("/auth/sign-out", { refreshToken: second });
  expect((await refresh(second)).status).toBe(401);
  expect((await admin.send("GET", "/academy")).status).toBe(401);
});

test("P3: a browser's refresh token is only ever a cookie", async () => {
  const { admin } = await server.academy();
  const answer = await admin.send(
    "POST",
    "/auth/switch",
    { uid: admin.uid },
    { "X-Token-Store": "cookie" },
  );
  expect(answer.body.refreshToken).toBeUndefined();
  expect(answer.headers["set-cookie"][0]).toMatch(/HttpOnly; SameSite=Strict/);
});

test("P3: a removed coach is out at once, and the last admin stays", async () => {
  const academy = await server.academy();
  const coach = await academy.coach();
  await academy.admin.delete(`/members/${coach.uid}`);
  expect((await coach.send("GET", "/swimmers")).status).toBe(401);
  expect((await refresh(coach.refreshToken)).status).toBe(401);
  expect((await academy.admin.send("DELETE", `/members/${academy.admin.uid}`)).status).toBe(409);
});

test("P5: one of two who redeem at once gets the invite, and guesses are limited", async () => {
  const { admin } = await server.academy();
  const { code } = await admin.post("/invites", { role: "coach" });
  expect(JSON.stringify(await admin.get("/invites"))).not.toContain(code);
  const people = [await server.signIn(), await server.signIn()];
  const redeem = (person, typed) => person.send("POST", "/invites/redeem", { code: typed });
  const answers = await Promise.all(people.map((person) => redeem(person, code.toLowerCase())));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  for (let n = 0; n < 10; n += 1) await redeem(people[0], "AAAAAAAA");
  expect((await redeem(people[0], "AAAAAAAA")).status).toBe(429);
});

test("a mail server that refuses or is down gives a clear error, and costs no code or send", async () => {
  let received = "";
  let refusal;
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(refusal),
    onData: (stream, _session, done) =>
      stream.on("data", (part) => (received += part)).on("end", done),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { nobody: via, platform } = await startServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
  });
  const logged = vi.spyOn(platform.log, "error").mock.calls;
  const email = newEmail();
  const expectMailDown = async () =>
    expect(await requestCode(email, via)).toMatchObject({
      status: 503,
      body: { error: { code: "mail_down" } },
    });

  refusal = new Error(`No mailbox for ${email}`);
  for (let n = 0; n < 6; n += 1) await expectMailDown();
  refusal = undefined;
  expect((await requestCode(email, via)).body).toEqual({ delivery: "email" });
  await new Promise((resolve) => smtp.close(resolve));
  await expectMailDown();
  expect((await verify(email, /code is (\d{6})/.exec(received)[1], via)).status).toBe(200);

  const causes = logged
    .filter(([, line]) => line === "mail was not sent")
    .map(([{ error }]) => error);
  const where = { name: "Error", at: expect.any(Array) };
  expect(causes.slice(-2)).toEqual([
    { ...where, code: "EENVELOPE", command: "RCPT TO", responseCode: 550 },
    { ...where, code: "ESOCKET", command: "CONN" },
  ]);
  expect(JSON.stringify(logged)).not.toContain(email);
});
