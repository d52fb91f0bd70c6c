import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/databases';
import { lockDirectory } from './directory-lock';

const endedPid = spawnSync(process.execPath, ['--version']).pid;

function folderWith(files: Record<string, unknown>) {
  const folder = scratchFolder();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), String(content));
  return folder;
}

test('a lock holds until it is released', () => {
  const folder = scratchFolder();
  const release = lockDirectory(folder);
  expect(() => lockDirectory(folder)).toThrow(`in use by process ${process.pid}`);
  release();
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  ['a process that has ended', { 'database.lock': endedPid }],
  ["a container's earlier start", { 'database.lock': process.pid }],
  ['a power cut', { 'database.lock': '' }],
  ['a crash while clearing another', { 'database.lock': endedPid, 'database.lock.clearing': endedPid }],
])('a lock left by %s is taken over', (_, files) => {
  const folder = folderWith(files);
  lockDirectory(folder)();
  expect(readdirSync(folder)).toEqual([]);
});

test('a stale lock that another process is just clearing is left to it', () => {
  const folder = folderWith({ 'database.lock': endedPid, 'database.lock.clearing': process.ppid });
  expect(() => lockDirectory(folder)).toThrow(`in use by process ${process.ppid}`);
});
