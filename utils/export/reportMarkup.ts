import escape from 'lodash/escape';

import { COLORS } from '../../theme/colors';

const { text, textSecondary, primary, divider, panel } = COLORS.light;

const STYLESHEET = `
@page { margin: 40pt }
body { margin: 0; color: ${text}; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact }
header { padding-bottom: 10pt; border-bottom: 2pt solid ${primary} }
h1 { margin: 0 0 2pt; font-size: 20pt }
h2 { margin: 18pt 0 6pt; font-size: 12pt; color: ${primary}; break-after: avoid }
p { margin: 4pt 0 0; color: ${textSecondary}; font-size: 8.5pt; overflow-wrap: anywhere }
p.subtitle { margin: 0; color: ${text}; font-size: 11pt }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
thead { display: table-header-group; break-after: avoid }
tbody { break-inside: avoid; border-bottom: 0.5pt solid ${divider} }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { background: ${panel}; font-size: 8.5pt }
td.note { padding-top: 0; font-style: italic }
td { white-space: pre-wrap; font-variant-numeric: tabular-nums }
span { white-space: nowrap }
small { display: block; color: ${textSecondary}; font-size: 8.5pt }
td div small { display: inline-block }
.summary { break-after: page }
.summary h2 { margin: 12pt 0 4pt }
.figures { display: flex; flex-wrap: wrap; justify-content: space-between }
figure { width: 48%; margin: 0 0 6pt; break-inside: avoid; overflow-wrap: anywhere }
figure small { display: inline-block; margin-right: 8pt }
figcaption { font-weight: 600 }
svg { display: block; width: 100% }`;

export const EMPTY_CELL = '–';

export type Line = [mainText: string, detailText: string];

/**
 * Plain text, a main line with a smaller second one, a list that wraps only between its items, or
 * lines that each end in their detail. Every function here escapes its text.
 */
export type Cell = string | Line | { items: string[] } | { lines: Line[] };

type Column = { header: string; widthPercent: number };

const renderLine = ([mainText, detailText]: Line, separator = ''): string =>
  escape(mainText) + (detailText && `${mainText && separator}<small>${escape(detailText)}</small>`);

function renderCell(cell: Cell): string {
  if (typeof cell === 'object' && 'lines' in cell) {
    const lines = cell.lines.map((line) => `<div dir="auto">${renderLine(line, ' ')}</div>`);
    return `<td>${lines.join('')}</td>`;
  }
  if (typeof cell === 'object' && 'items' in cell) {
    return `<td>${cell.items.map((item) => `<span>${escape(item)}</span>`).join(', ')}</td>`;
  }
  // `dir` keeps a right-to-left name or note in reading order.
  return `<td dir="auto">${renderLine(typeof cell === 'string' ? [cell, ''] : cell)}</td>`;
}

/** A note runs under all cells but the first. The `tbody` keeps it on the page of its row. */
export function renderRow(cells: Cell[], note = ''): string {
  const noteRow =
    note &&
    `<tr><td></td><td class="note" colspan="${cells.length - 1}" dir="auto">${escape(note)}</td></tr>`;
  return `<tbody><tr>${cells.map(renderCell).join('')}</tr>${noteRow}</tbody>\n`;
}

export function renderTable(title: string, columns: Column[], rows: string[]): string {
  const headers = columns.map(
    ({ header, widthPercent }) => `<th style="width:${widthPercent}%">${escape(header)}</th>`,
  );
  return `<h2>${escape(title)}</h2>
<table><thead><tr>${headers.join('')}</tr></thead>
${rows.join('')}</table>`;
}

export const renderParagraph = (content: string): string => `<p>${escape(content)}</p>`;

type Heading = { language: string; title: string; subtitle: string; notes: string[] };

export const renderDocument = ({ language, title, subtitle, notes }: Heading, bodyHtml: string) =>
  `<!DOCTYPE html>
<html lang="${escape(language)}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title><style>${STYLESHEET}</style></head><body>
<header><h1>${escape(title)}</h1><p class="subtitle">${escape(subtitle)}</p>
${notes.map(renderParagraph).join('')}</header>
${bodyHtml}
</body></html>`;
