import { sendToStandIns } from '@dev/pro/send-to-stand-ins';
import { serve } from '../../server/subscriptions/src/serve';

void serve(sendToStandIns(process.argv[2]!));
