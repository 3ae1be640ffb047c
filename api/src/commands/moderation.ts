import { Argument, type Command } from 'commander';
import { eq } from 'drizzle-orm';
import { unhideActivity } from '../moderation/activities';
import { CONTENT, hideContent, type ContentType } from '../moderation/content';
import {
  describeContent,
  describeHiddenActivities,
  describeOpenReports,
  describeSiteContent,
} from '../moderation/listing';
import { closeReports } from '../moderation/reports';
import { reports } from '../moderation/tables';
import { OperatorError } from '../platform/config';
import { userNamed } from './accounts';
import { withExistingInstance, type Instance } from './instance';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

/** An id, also when it comes inside a page's address. */
function idIn(given: string): string {
  const id = ID.exec(given)?.[0];
  if (!id) throw new OperatorError(`${given} is not an id, nor an address that holds one.`);
  return id;
}

async function printAll(lines: AsyncIterable<string>, whenNone: string): Promise<void> {
  let isEmpty = true;
  for await (const line of lines) {
    isEmpty = false;
    console.log(line);
  }
  if (isEmpty) console.log(whenNone);
}

async function hide(
  instance: Instance,
  type: ContentType,
  given: string,
  isConfirmed: boolean,
): Promise<void> {
  const { db } = instance;
  const id = type === 'profile' && !ID.test(given) ? (await userNamed(db, given)).id : idIn(given);
  const description = await describeContent(db, type, id);
  if (!description) throw new OperatorError(`No ${type} has the id ${id}.`);
  console.log(description);
  if (!isConfirmed) {
    const undoing = type === 'activity' ? 'unhide-activity undoes it' : 'It cannot be undone';
    throw new OperatorError(`Hiding ${CONTENT[type].effect}. ${undoing}: add --yes to go ahead.`);
  }
  await hideContent(instance, type, id);
  console.log(`The ${type} is hidden.`);
}

export function addModerationCommands(program: Command): void {
  program
    .command('reports')
    .description('list the open reports, oldest first')
    .action(() =>
      withExistingInstance(({ db }) => printAll(describeOpenReports(db), 'No report is open.')),
    );

  program
    .command('close-report')
    .argument('<id>', 'from the list of reports', idIn)
    .description('close a report, and leave the content as it is')
    .action((id: string) =>
      withExistingInstance(async ({ db, now }) => {
        if ((await closeReports(db, eq(reports.id, id), now())) === 0)
          throw new OperatorError(`No open report has the id ${id}.`);
        console.log('The report is closed.');
      }),
    );

  program
    .command('site-content')
    .argument('<site>', "the site's id, or the address of its page", idIn)
    .description("list a dive site's photos and conditions, with their ids")
    .action((id: string) =>
      withExistingInstance(({ db }) =>
        printAll(describeSiteContent(db, id), 'No photo or condition is on a site of that id.'),
      ),
    );

  program
    .command('hide')
    .addArgument(new Argument('<type>').choices(Object.keys(CONTENT)))
    .argument('<id>', "its id; an activity's or a site's address and a profile's username work too")
    .option('--yes', 'go ahead; without it, the content is only shown', false)
    .description('take content down, and close the reports on it')
    .action((type: ContentType, given: string, { yes }: { yes: boolean }) =>
      withExistingInstance((instance) => hide(instance, type, given, yes)),
    );

  program
    .command('hidden-activities')
    .description('list the activities that are hidden')
    .action(() =>
      withExistingInstance(({ db }) =>
        printAll(describeHiddenActivities(db), 'No activity is hidden.'),
      ),
    );

  program
    .command('unhide-activity')
    .argument('<id>', 'its id, or the address of its page', idIn)
    .description('bring a hidden activity back, with its registrations and discussion')
    .action((id: string) =>
      withExistingInstance(async ({ db, now }) => {
        if (!(await db.transaction((tx) => unhideActivity(tx, id, now))))
          throw new OperatorError(`No hidden activity has the id ${id}.`);
        console.log('The activity is back.');
      }),
    );
}
