/** Ends the run with one plain line, such as "12 passed, 0 failed". */
export default class TallyReporter {
  onBegin(_, suite) {
    this.suite = suite;
  }

  async onExit() {
    const tests = this.suite.allTests();
    const passed = tests.filter((test) => ["expected", "flaky"].includes(test.outcome())).length;
    console.log(`${passed} passed, ${tests.length - passed} failed`);
  }
}
