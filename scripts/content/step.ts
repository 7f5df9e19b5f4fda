import type { ZodType } from 'zod';

export interface Output {
  /** Validates `value` and ships it as the content file `name` (lower-case letters, digits and underscores). */
  write<T>(name: string, schema: ZodType<T>, value: T): void;
  /** Ships bytes as they are, under a file name with its extension. */
  writeFile(fileName: string, bytes: string | Uint8Array): void;
}

export interface StepResult {
  counts?: Record<string, number>;
  /** Says what could not be had. The step is then tried again by the next build, and a release build fails. */
  missing?: string;
}

/** Each file in `steps/` exports one of these as its default. It reruns when its code or its inputs change. */
export interface Step {
  /** Files and folders of this repository that it reads. Its imports and npm packages are tracked anyway. */
  inputs?: string[];
  build(output: Output): StepResult | Promise<StepResult>;
}
