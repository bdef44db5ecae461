#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';
import { backup } from './backup';
import { demo } from './demo';
import { map } from './map';
import { serve } from './serve';
import { staffKey } from './staff-key';

const program = new Command('fitness-booking')
  .description('The server of a sports centre’s member app and staff console')
  .version(version)
  .addCommand(demo)
  .addCommand(serve)
  .addCommand(map)
  .addCommand(staffKey)
  .addCommand(backup);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`fitness-booking: ${(error as Error).message}`);
  process.exitCode = 1;
}
