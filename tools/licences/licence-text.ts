import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Credit {
  name: string;
  /** An SPDX expression. */
  licence: string;
  text: string;
}

const LICENCE_FILE_NAME = /^(licen[sc]e|notice)/i;

/** Throws if texts/ has no file for `licence`. */
export function createStandardText(licence: string, copyrightHolder: string): string {
  const terms = readFileSync(path.join(__dirname, 'texts', `${licence}.txt`), 'utf8');
  return `Copyright (c) ${copyrightHolder}\n\n${terms}`;
}

/** Returns the part of a file from `startText` up to `endText`, without comment markers. */
export function readEmbeddedText(filePath: string, startText: string, endText: string): string {
  const content = readFileSync(filePath, 'utf8');
  const startIndex = content.indexOf(startText);
  const endIndex = content.indexOf(endText, startIndex);
  if (startIndex < 0 || endIndex < 0)
    throw new Error(`${filePath} has no "${startText}" before "${endText}"`);
  return content.slice(startIndex, endIndex).replace(/^[ \t]*(\*+|\/\/)/gm, '');
}

/** Joins the lines of each paragraph, since a phone wraps them at its own width. */
export function unwrapText(text: string): string {
  return text
    .replace(/[-=]{4,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function getCopyrightHolder(name: string, author: string | { name: string } | undefined): string {
  if (author) return typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author.name;
  if (/^(@react-native\/|metro)/.test(name)) return 'Meta Platforms, Inc. and affiliates';
  throw new Error(`${name} has neither a licence file nor an author`);
}

/** Uses the package's licence and notice files, or else the standard text of its declared licence. */
export function readPackageCredit(directory: string): Credit {
  const { name, license, author } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') throw new Error(`${name} declares no licence`);
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  const text =
    texts.length > 0 ? texts.join('\n\n') : createStandardText(license, getCopyrightHolder(name, author));
  return { name, licence: license, text };
}
