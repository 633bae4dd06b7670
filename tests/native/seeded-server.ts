// Serves the sample association on a temporary database until SIGTERM.
import { seedOnce } from '../../dev/seed';
import { createWorld } from '../support/world';

const world = await createWorld();
await seedOnce(world.context);
process.once('SIGTERM', world.close);
console.log(JSON.stringify({ port: Number(new URL(world.url).port) }));
