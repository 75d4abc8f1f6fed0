import { Command } from 'commander';
import { loadCatalogue } from '../backend/loadCatalogue';
import { connect, project, run } from './project';

run(
  new Command('data:load')
    .description(
      'Put the gates, cameras and tariffs into the Firebase project.',
    )
    .action(async () => {
      await loadCatalogue(connect());
      console.log(
        `The catalogue is loaded into ${project().options.projectId}.`,
      );
    }),
);
