/** Returns the text of each cell of each table row in the report's HTML. */
export function listTableRows(html: string): string[][] {
  return Array.from(html.matchAll(/<tr>(.*?)<\/tr>/gs), ([row]) =>
    Array.from(row.matchAll(/<t[dh]>(.*?)<\/t[dh]>/gs), ([, cell = '']) => cell),
  );
}
