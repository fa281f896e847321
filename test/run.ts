import type { LocalPorts } from '@dev/ports';
import { exitWith } from '@dev/stack/prerequisites';
import { missingIndexes } from '@test/support/missing-indexes';
import {
  buildWebApp,
  runNode,
  runProgram,
  runWithBackend,
  serveWebApp,
} from '@test/support/test-backend';

// A short run spends more on Java's optimising compiler than it gets back.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const [suite = 'all', ...args] = process.argv.slice(2);
const runs = (name: string) => suite === 'all' || suite === name;
// Minifying would take a quarter of the build's time. The benchmark runs the minified app.
const built = runs('e2e') && buildWebApp('--no-minify').catch(exitWith);
const checked = runChecks().catch(exitWith);

async function runChecks() {
  for (const script of suite === 'all' ? ['typecheck', 'lint', 'test:unit'] : [])
    if (!(await runProgram('npm', ['run', script]))) process.exit(1);
}

async function runSuites(ports: LocalPorts) {
  if (suite === 'serve') {
    console.log(
      `Run suites with LINTEL_TEST_PORT=${ports.app}. Process ${process.pid} serves until stopped.`,
    );
    await new Promise(() => {});
  }

  let hasPassed = true;
  const projects = ['rules', 'functions'].filter(runs).map((name) => `--project=${name}`);
  if (projects.length > 0)
    hasPassed = await runNode(['node_modules/.bin/vitest', 'run', ...projects, ...args]);
  if (built) {
    await Promise.all([checked, built, serveWebApp(ports)]);
    hasPassed =
      (await runNode([require.resolve('@playwright/test/cli'), 'test', ...args])) && hasPassed;
  }

  const missing = await missingIndexes(ports);
  for (const index of missing)
    console.error(`firestore.indexes.json lacks ${JSON.stringify(index)}`);
  return hasPassed && missing.length === 0;
}

// The backend takes the core that the checks or the build leave first.
void Promise.race([checked, built]).then(() => runWithBackend(`test-${suite}`, runSuites));
