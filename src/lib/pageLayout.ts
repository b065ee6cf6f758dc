/** An A4 page and its margin on each edge, in points. */
export const PRINT_PAGE = { width: 595, height: 842, margin: 36 };
