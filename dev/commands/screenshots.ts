import { Command, Option } from 'commander';
import { run } from '../../scripts/project';
import { addSamples } from '../samples/addSamples';
import { launchChromium } from '../screenshots/browser';
import { LOOKS } from '../screenshots/looks';
import { TOURS } from '../screenshots/tours';
import { Visit } from '../screenshots/Visit';
import { adminOf, wipe } from '../stack/admin';
import { startPreview } from '../stack/previewServer';
import { testStack } from '../stack/stacks';
import { runOnStack } from '../stack/startStack';

interface Choices {
  tours?: string[];
  looks?: string[];
}

function chosen<Item>(all: Record<string, Item>, names = Object.keys(all)) {
  return Object.entries(all).filter(([name]) => names.includes(name));
}

async function takeScreenshots({ tours, looks }: Choices): Promise<void> {
  const admin = adminOf(testStack);
  await wipe(testStack);
  await addSamples(admin, testStack);
  await startPreview(testStack);
  const browser = await launchChromium();

  for (const [lookName, look] of chosen(LOOKS, looks)) {
    const folder = `build/screenshots/${lookName}`;
    for (const [tourName, tour] of chosen(TOURS, tours)) {
      const visit = await Visit.start(browser, admin, look, folder);
      await tour(visit).catch(async (error: Error) => {
        visit.flaws.push(`The tour got stuck: ${error.message}`);
        await visit.shot(`${tourName}-stuck`);
      });
      await visit.page.close();
      console.log([`${folder}: ${tourName}`, ...visit.flaws].join('\n  '));
      process.exitCode ||= visit.flaws.length > 0 ? 1 : 0;
    }
  }
  await browser.close();
}

run(
  new Command('screenshots')
    .description(
      'Save a picture of each screen, and list the flaws that a script can see.',
    )
    .addOption(new Option('--tours <names...>').choices(Object.keys(TOURS)))
    .addOption(new Option('--looks <names...>').choices(Object.keys(LOOKS)))
    .action((choices: Choices) =>
      runOnStack(testStack, () => takeScreenshots(choices)),
    ),
);
