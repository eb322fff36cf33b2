/**
 * Taps the control, and after `gap` ms of the app's time the same spot, a few pixels off, whatever is there by then. For a
 * deliberate tap, `seen` is what the person has seen come up.
 */
export async function tapTwice(page, control, gap, seen) {
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  // Measured only now, since a sheet may still have been sliding in.
  await page.waitForTimeout(200);
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  await page.touchscreen.tap(...spot);
  // In steps, so that the database and the next screen keep up with the clock.
  for (let step = 0; step < 10; step++) {
    await page.clock.runFor(gap / 10);
    await page.waitForTimeout(60);
    // The app's clock all but stands still meanwhile, however slow the machine.
    while (step === 0 && seen && !(await seen.isVisible()))
      await page.clock.runFor(1).then(() => page.waitForTimeout(60));
  }
  await page.touchscreen.tap(spot[0] + 6, spot[1] - 5);
  await page.clock.resume();
  await page.waitForTimeout(400);
}
