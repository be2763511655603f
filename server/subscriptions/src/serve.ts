import { readConfig } from './config';
import { causeOf } from './errors';
import { createServer } from './server';

/** Runs the server as this process. A signal lets the requests under way finish, then ends it. */
export async function serve(send: typeof fetch): Promise<void> {
  try {
    const config = readConfig(process.env);
    const app = await createServer(config, send);
    const closeServer = () => void app.close();
    // Not `once`: a signal to the process group arrives twice, because npm also forwards it.
    process.on('SIGTERM', closeServer).on('SIGINT', closeServer);
    await app.listen(config.address);
  } catch (error) {
    console.error(`The subscriptions server cannot start: ${causeOf(error)}`);
    process.exit(1);
  }
}
