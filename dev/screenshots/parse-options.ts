import { parseArgs } from 'node:util';
import { languageSchema, type Language } from '@tune-tracker/core/api/accounts.ts';
import { PHONE_WIDTHS, type PhoneWidth } from '../harness/phone-page.ts';

const THEMES = ['light', 'dark'] as const;

const USAGE = `Usage: npm run capture:screenshots -- DIRECTORY [--only PATTERN]
  [--theme light|dark] [--language en|ga] [--width 390|320] [--jobs COUNT]`;

export interface CaptureOptions {
  outputDirectory: string;
  sceneNamePattern: RegExp;
  themes: (typeof THEMES)[number][];
  languages: Language[];
  widths: PhoneWidth[];
  jobCount: number;
}

/** Returns the one value that `argument` names, or all of `allowedValues` without an argument. */
function selectValues<Value extends string | number>(
  optionName: string,
  argument: string | undefined,
  allowedValues: readonly Value[],
): Value[] {
  const values = allowedValues.filter(
    (value) => argument === undefined || String(value) === argument,
  );
  if (values.length === 0) {
    throw new Error(`Invalid option: ${optionName}=${String(argument)}\n${USAGE}`);
  }
  return values;
}

export function parseOptions(commandArguments: string[]): CaptureOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      theme: { type: 'string' },
      language: { type: 'string' },
      width: { type: 'string' },
      jobs: { type: 'string', default: '1' },
    },
  });
  const [outputDirectory] = positionals;
  if (outputDirectory === undefined || positionals.length > 1) throw new Error(USAGE);
  if (!/^[1-9]$/.test(values.jobs)) throw new Error(`Expected 1 to 9: jobs=${values.jobs}`);

  return {
    outputDirectory,
    sceneNamePattern: new RegExp(values.only),
    themes: selectValues('theme', values.theme, THEMES),
    languages: selectValues('language', values.language, languageSchema.options),
    widths: selectValues('width', values.width, PHONE_WIDTHS),
    jobCount: Number(values.jobs),
  };
}
