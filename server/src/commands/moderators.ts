import type { Command } from 'commander';

export function addModeratorsCommand(_program: Command): void {}
