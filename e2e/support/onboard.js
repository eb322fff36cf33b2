/** Goes through onboarding in English, refusing both permissions. */
export async function onboard(app, sensitivities = ["Grass"]) {
  await app.tap("I understand and accept");
  for (const name of sensitivities) await app.tap(new RegExp(`^${name}`), "checkbox");
  await app.tap("Continue");
  await app.tap("Not now");
  await app.tap("Continue");
  await app.tap("Not now");
  await app.control("button", "Log now").waitFor();
}
