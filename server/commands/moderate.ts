import { systemClock } from '../adapters/systemClock.ts';
import { closeInfrastructure, createInfrastructure } from '../src/context.ts';
import { parseModerationCommand } from '../src/features/safety/moderationCommand.ts';
import { runMain } from '../src/lifecycle.ts';
import { readSettings } from '../src/settings.ts';

await runMain(async () => {
  const runCommand = parseModerationCommand(process.argv.slice(2));
  const infrastructure = createInfrastructure(readSettings(process.env), systemClock);
  try {
    const output = await runCommand(infrastructure);
    // Writes to a pipe are asynchronous, and `runMain` exits without waiting for them.
    await new Promise(resolve => process.stdout.write(`${output}\n`, resolve));
  } finally {
    await closeInfrastructure(infrastructure);
  }
});
