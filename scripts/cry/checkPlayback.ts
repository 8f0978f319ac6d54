import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {MIN_CRY_SCORE} from '../../src/domain/cry/classifier';
import type {CaseResult} from './playback/scoreShard';
import {reportCheck} from './reportCheck';

/** The cases hold 36 h of audio, so they are split between processes. */
const SHARD_COUNT = 2;

const execFileAsync = promisify(execFile);

async function runShard(shardIndex: number): Promise<CaseResult[]> {
  const path = join(__dirname, 'playback', 'scoreShard.ts');
  const args = [
    '--require',
    'tsx/cjs',
    path,
    `${shardIndex}`,
    `${SHARD_COUNT}`,
  ];
  const {stdout} = await execFileAsync(process.execPath, args);
  return JSON.parse(stdout) as CaseResult[];
}

function reportScenario(scenario: string, allResults: CaseResult[]): void {
  const results = allResults
    .filter(result => result.scenario === scenario)
    .sort((left, right) => right.maxScore - left.maxScore);
  const triggers = results.filter(({maxScore}) => maxScore >= MIN_CRY_SCORE);
  const {name, maxScore} = results[0]!;
  reportCheck(
    triggers.length === 0,
    `${scenario}: ${triggers.length} of ${results.length} cases trigger. ` +
      `Highest score ${maxScore.toFixed(2)} (threshold ${MIN_CRY_SCORE}): ${name}`,
  );
}

async function checkPlayback(): Promise<void> {
  const shards = Array.from({length: SHARD_COUNT}, (_, index) =>
    runShard(index),
  );
  const results = (await Promise.all(shards)).flat();
  for (const scenario of new Set(results.map(result => result.scenario))) {
    reportScenario(scenario, results);
  }
}

void checkPlayback();
