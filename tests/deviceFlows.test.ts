import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appJson from '../app.json';
import { en } from '../assets/locales/en/translation';

const FLOW_DIRECTORY = path.join(__dirname, 'device');
/** A line that ends in a comment, such as `# system label`, holds no text of the app's. */
const SELECTOR_LINE = /(?:tapOn|assertVisible|assertNotVisible|visible|element): ([^#\n]+)$/gm;

const listTexts = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const englishTexts = listTexts(en);
const flowNames = readdirSync(FLOW_DIRECTORY, { recursive: true }).filter(
  (name) => name.endsWith('.yaml') && name !== 'config.yaml',
);

/** Maestro matches a selector against the whole text, so only `.*` allows text after a label. */
function isInEnglishText(selector) {
  if (!selector.includes('.*')) return englishTexts.includes(selector);
  const labels = selector.split('.*').filter(Boolean);
  return labels.every((label) => englishTexts.some((text) => text.startsWith(label)));
}

describe.each(flowNames)('the Maestro flow %s', (name) => {
  const flowPath = path.join(FLOW_DIRECTORY, name);
  const flow = readFileSync(flowPath, 'utf8');

  test('uses only labels that exist in the English text', () => {
    const selectors = listMatches(flow, SELECTOR_LINE);
    expect(selectors.filter((selector) => !isInEnglishText(selector))).toEqual([]);
  });

  test('runs only flows that exist', () => {
    const paths = listMatches(flow, /runFlow: (.+)/g);
    expect(paths.filter((entry) => !existsSync(path.join(flowPath, '..', entry)))).toEqual([]);
  });

  test("has the app's id", () => {
    const { ios, android } = appJson.expo;
    const [appId] = listMatches(flow, /^appId: (.+)/g);
    expect([ios.bundleIdentifier, android.package]).toEqual([appId, appId]);
  });
});
