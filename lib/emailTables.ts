/** Redraws an email's wide table as a document that scrolls sideways. */

import type { TNode } from '@native-html/render';
import { encode } from 'html-entities';

import type { Palette } from '@/constants/colors';

const ROW_HEIGHT = 34;
const FONT_SIZE = 13;

export function listRows(node: TNode): TNode[] {
  return node.tagName === 'tr' ? [node] : node.children.flatMap(listRows);
}

export function listCells(row: TNode): TNode[] {
  return row.children.filter(({ tagName }) => tagName === 'td' || tagName === 'th');
}

/** Keeps text and links only, on one line, so that the table's height is known without a script. */
function serializeContent(node: TNode): string {
  const separator = node.type === 'block' ? ' ' : '';
  const content =
    node.type === 'text' ? encode(node.data) : node.children.map(serializeContent).join(separator);
  const { href } = node.attributes;
  return node.tagName === 'a' && href ? `<a href="${encode(href)}">${content}</a>` : content;
}

function serializeCell(cell: TNode): string {
  const { colspan = '1', rowspan = '1' } = cell.attributes;
  const spans = `colspan="${encode(colspan)}" rowspan="${encode(rowspan)}"`;
  return `<${cell.tagName} ${spans}>${serializeContent(cell)}</${cell.tagName}>`;
}

export function buildTableDocument(rows: TNode[], colors: Palette, fontScale: number) {
  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const body = rows.map((row) => `<tr>${listCells(row).map(serializeCell).join('')}</tr>`);
  const html = `<!doctype html><html lang="en"><title>Table</title>
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
body { margin: 0; background: ${colors.surface}; color: ${colors.textBody}; }
table { min-width: 100%; border-spacing: 0; font: ${FONT_SIZE * fontScale}px system-ui, sans-serif; }
td, th { height: ${rowHeight}px; padding: 0 10px; text-align: left; white-space: nowrap; }
tr + tr > * { box-shadow: inset 0 1px ${colors.border}; }
th { background: ${colors.inputBackground}; font-weight: 600; }
a { color: ${colors.primary}; }
</style><table>${body.join('')}</table>`;
  return { html, height: rows.length * rowHeight };
}
