import { Argument, Command } from 'commander';
import { getAuth } from 'firebase-admin/auth';
import { liftBan, setModerator, setPremium } from './admin/accounts';
import { setGateActive } from './admin/gates';
import { connect, project, run } from './project';

const accounts = () => ({ auth: getAuth(project()), db: connect() });
const oneOf = (...changes: string[]) =>
  new Argument('<change>', 'what to do').choices(changes);

const program = new Command('admin').description(
  'Change what no driver can change in the app.',
);

program
  .command('moderator')
  .description('Grant or remove the moderator role.')
  .addArgument(oneOf('grant', 'remove'))
  .argument('<email>')
  .action(async (change: string, email: string) => {
    const granted = change === 'grant';
    await setModerator(accounts(), email, granted);
    console.log(`${email} is ${granted ? 'now' : 'no longer'} a moderator.`);
  });

program
  .command('premium')
  .description('Grant or remove premium.')
  .addArgument(oneOf('grant', 'remove'))
  .argument('<email>')
  .action(async (change: string, email: string) => {
    const granted = change === 'grant';
    await setPremium(accounts(), email, granted);
    console.log(`${email} ${granted ? 'now' : 'no longer'} has premium.`);
  });

program
  .command('unban')
  .description('End a ban early.')
  .argument('<email>')
  .action(async (email: string) => {
    await liftBan(accounts(), email);
    console.log(`${email} may post again.`);
  });

program
  .command('gate')
  .description('Close or reopen a gate.')
  .addArgument(oneOf('close', 'reopen'))
  .argument('<gate>', 'its id or either of its names')
  .action(async (change: string, typed: string) => {
    const active = change === 'reopen';
    const { name } = await setGateActive(connect(), typed, active);
    console.log(`${name} is now ${active ? 'open' : 'closed'}.`);
  });

run(program);
