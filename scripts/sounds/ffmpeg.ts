import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);

export type Loudness = {lufs: number; truePeakDb: number};

/** Measures integrated loudness and true peak after the ffmpeg audio `filters`. */
export async function measureLoudness(
  path: string,
  filters: string[] = [],
): Promise<Loudness> {
  const graph = [...filters, 'ebur128=peak=true:framelog=verbose'].join(',');
  const args = ['-nostdin', '-i', path, '-af', graph, '-f', 'null', '-'];
  const {stderr} = await execFileAsync('ffmpeg', args);
  const match = /.*I: +(\S+) LUFS.*Peak: +(\S+) dBFS/s.exec(stderr);
  if (!match) {
    throw new Error(`ffmpeg printed no summary for ${path}: ${stderr}`);
  }
  return {lufs: Number(match[1]), truePeakDb: Number(match[2])};
}

export async function measureDurationSeconds(path: string): Promise<number> {
  const args = ['-show_entries', 'stream=duration', '-of', 'csv=p=0', path];
  const {stdout} = await execFileAsync('ffprobe', args);
  return Number(stdout);
}

/** Decodes at most `durationSeconds` from `startSeconds` to 16-bit little-endian PCM. */
export async function decodePcm(
  path: string,
  startSeconds: number,
  durationSeconds: number,
): Promise<Buffer> {
  const input = ['-nostdin', '-ss', startSeconds.toFixed(3), '-i', path];
  const output = ['-t', durationSeconds.toFixed(3), '-f', 's16le', '-'];
  const {stdout} = await execFileAsync('ffmpeg', [...input, ...output], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return stdout;
}
