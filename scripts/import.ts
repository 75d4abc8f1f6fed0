import { Command } from 'commander';
import { fuelCommand } from './import/fuel';
import { ratesCommand } from './import/rates';
import { waitsCommand } from './import/waits';
import { weatherCommand } from './import/weather';
import { run } from './project';

run(
  new Command('import')
    .description("Load an operator's file into the Firebase project.")
    .addCommand(waitsCommand)
    .addCommand(fuelCommand)
    .addCommand(ratesCommand)
    .addCommand(weatherCommand),
);
