// The entry point of dist/server/main.cjs: the server's commands, given the sample club for `demo`.
import { main } from '@/server/main';

void main(async (services) => (await import('./demo')).seedDemoClub(services));
