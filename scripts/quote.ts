import { Command } from 'commander';
import {
  DEFAULT_VEHICLE,
  fuelTypeSchema,
  vehicleClassSchema,
} from '@kervan/domain/vehicle';
import { run } from './project';
import type { QuoteOptions } from './quote/options';
import { quoteTrip } from './quote/quoteTrip';
import { quoteAsJson, quoteAsText } from './quote/report';

run(
  new Command('trip:quote')
    .description("Price a trip with the app's own code and the bundled data.")
    .requiredOption('--from <place>')
    .requiredOption('--to <place>')
    .requiredOption('--leave <time>', 'such as 2027-07-17T04:00+02:00')
    .option('--back <time>', 'when the way back begins')
    .option('--gate <id...>', 'a gate to take, both ways', [])
    .option(
      '--class <class>',
      vehicleClassSchema.options.join(', '),
      DEFAULT_VEHICLE.vehicleClass,
    )
    .option(
      '--fuel <fuel>',
      fuelTypeSchema.options.join(', '),
      DEFAULT_VEHICLE.fuelType,
    )
    .option(
      '--consumption <number>',
      'litres, or kWh, per 100 km (default: typical of the vehicle)',
    )
    .option('--json', 'print JSON')
    .action(async (options: QuoteOptions & { json?: boolean }) => {
      const quote = await quoteTrip(options, Date.now());
      console.log(
        options.json
          ? JSON.stringify(quoteAsJson(quote), null, 2)
          : quoteAsText(quote),
      );
    }),
);
