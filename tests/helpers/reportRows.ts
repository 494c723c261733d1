/** The text of each table row, with " | " between its lines and cells. */
const listRows = (html: string): string[] =>
  (html.replace(/<\/?span>/g, '').match(/<tbody>.*?<\/tbody>/gs) ?? []).map((row) =>
    row
      .split(/ ?<[^>]+>/)
      .filter(Boolean)
      .join(' | '),
  );

export const getFirstPage = (html: string): string => html.slice(0, html.indexOf('</section>'));

export const listFirstPageRows = (html: string): string[] => listRows(getFirstPage(html));

/** The rows of a PDF report after its first page. */
export const listReportRows = (html: string): string[] =>
  listRows(html.slice(html.indexOf('</section>')));
