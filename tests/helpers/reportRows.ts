/** The text of each table row of a PDF report, with " | " between its lines and cells. */
export const listReportRows = (html: string): string[] =>
  (html.replace(/<\/?span>/g, '').match(/<tbody>.*?<\/tbody>/gs) ?? []).map((row) =>
    row
      .split(/<[^>]+>/)
      .filter(Boolean)
      .join(' | '),
  );
