import { exitWith } from '@dev/stack/prerequisites';
import { missingIndexes } from '@test/support/missing-indexes';
import { buildWebApp, runNode, runWithBackend, serveWebApp } from '@test/support/test-backend';

// A short run spends more on Java's optimising compiler than it gets back.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const [suite = 'all', ...args] = process.argv.slice(2);
const suites = suite === 'all' ? ['rules', 'functions', 'e2e'] : [suite];
const built = suites.includes('e2e') && buildWebApp().catch(exitWith);

runWithBackend(`test-${suite}`, async (ports) => {
  if (suite === 'serve') {
    console.log(
      `Run suites with LINTEL_TEST_PORT=${ports.app}. Process ${process.pid} serves until stopped.`,
    );
    await new Promise(() => {});
  }

  let hasPassed = true;
  for (const name of suites) {
    if (name === 'e2e') await Promise.all([built, serveWebApp(ports)]);
    const runner =
      name === 'e2e'
        ? [require.resolve('@playwright/test/cli'), 'test']
        : ['node_modules/.bin/vitest', 'run', `--project=${name}`];
    hasPassed = (await runNode([...runner, ...args])) && hasPassed;
  }

  const missing = await missingIndexes(ports);
  for (const index of missing)
    console.error(`firestore.indexes.json lacks ${JSON.stringify(index)}`);
  return hasPassed && missing.length === 0;
});
