import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fingerprint } from './fingerprint';
import { CONTENT_FOLDER, recordingOutput } from './output';
import type { Step, StepResult } from './step';

interface Receipt extends StepResult {
  fingerprint: string;
  files: string[];
}

const STEPS_FOLDER = join(__dirname, 'steps');
const RECEIPTS_FOLDER = '.cache/content';
// The Quran's index comes first, because other steps import it through lib/quran.
const FIRST_STEP = 'quranIndex.ts';

const isFresh = (receipt: Receipt, current: string) =>
  receipt.fingerprint === current &&
  !receipt.missing &&
  receipt.files.every((file) => existsSync(join(CONTENT_FOLDER, file)));

async function runStep(fileName: string): Promise<Receipt> {
  const stepFile = join(STEPS_FOLDER, fileName);
  const step = (createRequire(__filename)(stepFile) as { default: Step }).default;
  const current = fingerprint(stepFile, step.inputs ?? []);
  const receiptFile = join(RECEIPTS_FOLDER, `${fileName}.json`);

  if (existsSync(receiptFile)) {
    const last = JSON.parse(readFileSync(receiptFile, 'utf8')) as Receipt;
    if (isFresh(last, current)) return last;
    rmSync(receiptFile);
  }

  console.error(`Building ${fileName.replace('.ts', '')}`);
  const files: string[] = [];
  const receipt = { ...(await step.build(recordingOutput(files))), fingerprint: current, files };
  writeFileSync(receiptFile, JSON.stringify(receipt));
  return receipt;
}

async function buildContent() {
  for (const folder of [CONTENT_FOLDER, RECEIPTS_FOLDER]) mkdirSync(folder, { recursive: true });

  const steps = readdirSync(STEPS_FOLDER).filter((name) => !name.includes('.test.'));
  const receipts: Receipt[] = [];
  for (const step of new Set([FIRST_STEP, ...steps])) receipts.push(await runStep(step));

  const shipped = new Set(receipts.flatMap(({ files }) => files));
  for (const file of readdirSync(CONTENT_FOLDER)) if (!shipped.has(file)) rmSync(join(CONTENT_FOLDER, file));

  const missing = receipts.flatMap((receipt) => receipt.missing ?? []);
  for (const notice of missing) console.error(`Notice: ${notice}`);
  if (missing.length > 0 && process.argv.includes('--release')) throw new Error('A release needs all of its content.');

  console.log(JSON.stringify(Object.assign({}, ...receipts.map(({ counts }) => counts))));
}

buildContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
