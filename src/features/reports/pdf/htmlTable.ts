// Every function here takes plain text and escapes it, so users' text cannot become markup.
import escape from 'lodash/escape';

export interface TableColumn<Row> {
  heading: string;
  /** The CSS class that sets the column's width and type. */
  className: 'time' | 'name' | 'count' | 'amount' | 'percent' | 'money';
  formatCell: (row: Row) => string;
}

/** Labelled small text under the cells of a row. */
export interface RowDetail {
  label: string;
  text: string;
}

interface Table<Row> {
  title: string;
  subtitle?: string;
  columns: TableColumn<Row>[];
  rows: (Row & { isTotal?: boolean; details?: RowDetail[] })[];
}

export function renderText(tagName: string, className: string, text: string): string {
  return `<${tagName} class="${className}">${escape(text)}</${tagName}>`;
}

function renderDetailsCell(details: RowDetail[] = []): string {
  const items = details.map(
    ({ label, text }) =>
      `<span class="detail">${renderText('span', 'label', `${label}:`)} ${escape(text)}</span>`
  );
  return items.length === 0 ? '' : `<td class="details">${items.join(' ')}</td>`;
}

/** The title is part of the table's header, so it repeats on each page with the headings. */
export function renderTable<Row>({ title, subtitle = '', columns, rows }: Table<Row>): string {
  if (rows.length === 0) {
    return '';
  }

  const headings = columns.map(({ className, heading }) => renderText('th', className, heading));
  const bodyRows = rows.map((row) => {
    const cells = columns.map((column) =>
      renderText('td', column.className, column.formatCell(row))
    );
    const className = row.isTotal ? 'total' : 'item';
    return `<tr class="${className}">${cells.join('')}${renderDetailsCell(row.details)}</tr>`;
  });

  return `<table>
<thead>
<tr class="caption">${renderText('th', 'title', title)}${renderText('th', 'subtitle', subtitle)}</tr>
<tr class="headings">${headings.join('')}</tr>
</thead>
<tbody>
${bodyRows.join('\n')}
</tbody>
</table>`;
}
