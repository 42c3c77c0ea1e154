import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { IRISH_TABLE } from '@tune-tracker/mobile/i18n/irish-table.ts';
import { buildSignInEmail } from '@tune-tracker/server/features/auth/sign-in-email.ts';
import permissionPrompts from '../../apps/mobile/locales/ga.json' with { type: 'json' };
import { listStrings } from './list-strings.ts';

/** gram-ga checks the mutation after a number word, and not after a digit. */
const NUMBER_WORDS: Record<string, string> = {
  two: 'dhá',
  few: 'trí',
  many: 'seacht',
  other: 'fiche',
};

/** Names, and the words and phrases that the two checkers reject although they are intended. */
const acceptedPhrases = new Set(
  readFileSync(new URL('accepted-irish.txt', import.meta.url), 'utf8')
    .toLowerCase()
    .split('\n'),
);

/** Both checkers work in ISO-8859-1, and join strings that are not separate sentences. */
function convertToSentence([key, text]: [string, string]): string {
  const numberWord = NUMBER_WORDS[key.split('_').at(-1) ?? ''] ?? '1';
  const sentence = text
    .replace(/{{count[^}]*}}/g, numberWord)
    .replace(/{{[^}]+}}/g, (_placeholder, offset: number) => String(20 + offset))
    .replaceAll('’', "'")
    .replace(/ [—·] /g, ', ')
    .replace(/[^ -~ÁÉÍÓÚáéíóú]+/g, ' ')
    .replace(/[.?\s]*$/, '!');
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

function runChecker(command: string, flags: string[], input: string): string {
  return execFileSync(command, flags, {
    input,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
}

function listSpellingErrors(input: string): string[] {
  const words = runChecker('hunspell', ['-d', 'ga_IE', '-i', 'utf-8', '-l'], input).split('\n');
  return [...new Set(words)].filter((word) => !acceptedPhrases.has(word.toLowerCase()));
}

function listGrammarErrors(input: string): string[] {
  const report = runChecker('gram-ga', ['--incode=utf8', '--outcode=utf8', '--html'], input);
  return report.split('<br><br>').filter((line) => {
    const phrase = /<b class=gramadoir>(.*?)<\/b>/.exec(line)?.[1];
    return phrase !== undefined && !acceptedPhrases.has(phrase.toLowerCase());
  });
}

const { subject, text } = buildSignInEmail('', '123456', 'ga');
const strings = listStrings({ ...IRISH_TABLE, permissionPrompts, email: { subject, text } });
const input = strings.map(convertToSentence).join('\n\n');
const errors = [...listSpellingErrors(input), ...listGrammarErrors(input)];
console.log([...errors, `Checked ${strings.length} strings: ${errors.length} errors`].join('\n'));
if (errors.length > 0) process.exitCode = 1;
