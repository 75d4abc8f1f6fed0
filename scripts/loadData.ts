import { Command } from 'commander';
import { bundledCameras } from '../backend/cameras/catalogue';
import { loadCatalogue } from '../backend/loadCatalogue';
import { connect, project, run } from './project';

run(
  new Command('data:load')
    .description(
      'Put the gates, cameras and tariffs into the Firebase project.',
    )
    .action(async () => {
      await loadCatalogue(connect(), bundledCameras);
      console.log(
        `The catalogue is loaded into ${project().options.projectId}.`,
      );
    }),
);
