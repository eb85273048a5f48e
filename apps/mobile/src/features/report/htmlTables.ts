/** Every value that enters the report passes through these functions, which escape it. */
import escapeHtml from 'escape-html';

type Cell = string | number;

function renderCell(tag: 'th' | 'td', value: Cell): string {
  return `<${tag}>${escapeHtml(String(value))}</${tag}>`;
}

function renderRow(tag: 'th' | 'td', cells: Cell[]): string {
  return `<tr>${cells.map((cell) => renderCell(tag, cell)).join('')}</tr>`;
}

export function renderDataTable(className: string, headers: string[], rows: Cell[][]): string {
  const body = rows.map((cells) => renderRow('td', cells)).join('\n');
  return `<table class="${className}"><thead>${renderRow('th', headers)}</thead><tbody>${body}</tbody></table>`;
}

export function renderKeyValueTable(rows: [key: string, value: Cell][]): string {
  const body = rows.map(
    ([key, value]) => `<tr>${renderCell('th', key)}${renderCell('td', value)}</tr>`,
  );
  return `<table class="summary">${body.join('\n')}</table>`;
}
