import { serve } from './serve';

void serve(fetch);
