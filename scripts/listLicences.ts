import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

const NOTICE = /^Copyright (\(c\)|©|\d{4}).*$/im;

/** Writes the list that Settings shows. Run it when a dependency is added or removed. */
const libraries = Object.keys(dependencies).map((name) => {
  const read = (file: string): string => readFileSync(`node_modules/${name}/${file}`, 'utf8');
  const licenceFile = readdirSync(`node_modules/${name}`).find((file) => /^licen[cs]e/i.test(file));
  const notice = licenceFile && NOTICE.exec(read(licenceFile))?.[0];
  // Addresses add nothing to the credit.
  const holder = notice?.replace(/\s*(<.*>|\(\S*@\S*\))/, '');
  return { name, licence: JSON.parse(read('package.json')).license, notice: holder ?? '' };
});

writeFileSync('src/features/settings/libraries.json', `${JSON.stringify(libraries, null, 2)}\n`);
