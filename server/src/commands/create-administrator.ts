import { parseConfig, StartupError } from '../config.ts';
import { loadContext } from '../context.ts';
import { connectClient, createDatabase, createPool } from '../database/connection.ts';
import { createSmtpMailer } from '../gateways/mailer.ts';
import { createLogger } from '../logger.ts';
import { createAdministrator } from '../modules/staff/invitations.ts';
import { invitationSchema } from '../modules/staff/schemas.ts';
import { runCommand } from '../run-command.ts';
import { systemClock } from '../time/clock.ts';

await runCommand(async () => {
  const [email, fullName] = process.argv.slice(2);
  const invitation = invitationSchema.safeParse({ email, fullName, role: 'admin' });
  if (!invitation.success) {
    throw new StartupError('Usage: npm run create-administrator -- <email> "<full name>"');
  }
  const config = parseConfig(process.env);
  await (await connectClient(config.DATABASE_URL)).end();

  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(createPool(config.DATABASE_URL, logger));
  try {
    const context = await loadContext({
      database,
      clock: systemClock,
      mailer: createSmtpMailer(config),
      paymentGateway: null,
      pushGateway: null,
      config,
      logger,
    });
    const administrator = await createAdministrator(context, invitation.data);
    console.log(
      administrator.status === 'invited'
        ? `Invited ${administrator.email} as an administrator. The running server emails the code.`
        : `${administrator.email} is now an administrator.`,
    );
  } finally {
    await database.destroy();
  }
});
