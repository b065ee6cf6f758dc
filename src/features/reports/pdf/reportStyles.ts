import { PRINT_PAGE } from '@/lib/pageLayout';
import { fonts, palettes } from '@/theme';

const colors = palettes.light;

/** The print service embeds each family. The system font draws Devanagari at `systemWeight`. */
function declareFont(name: keyof typeof fonts): string {
  const { family, systemWeight } = fonts[name];
  return `font-family: ${family}, system-ui, sans-serif; font-weight: ${systemWeight};`;
}

/** True only in WebKit, which prints on iOS. Chromium prints on Android. */
const WEBKIT_CONDITION = '(font: -apple-system-body)';

/**
 * Outlines instead of fills keep the page cheap to print. WebKit ignores `break-inside` on a table
 * row but applies it to a flex box, so rows are flex boxes. It repeats no table header, so there a
 * table that fits on one page is kept whole. Its page margins come from the print service.
 */
export const REPORT_STYLES = `
@supports not ${WEBKIT_CONDITION} {
  @page {
    size: A4;
    margin: ${PRINT_PAGE.margin}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      ${declareFont('regular')}
      font-size: 8pt;
      color: ${colors.textSecondary};
    }
  }
}
@supports ${WEBKIT_CONDITION} {
  table + table { break-inside: avoid; }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  ${declareFont('regular')}
  font-synthesis: none;
  font-size: 8.5pt;
  line-height: 1.35;
  color: ${colors.text};
  overflow-wrap: anywhere;
}
:lang(hi) { line-height: 1.5; }

header {
  padding: 10pt 14pt;
  border: solid ${colors.outline};
  border-width: 1.2pt 3.5pt 3.5pt 1.2pt;
  border-radius: 12pt;
}
.shop { ${declareFont('bold')} font-size: 11pt; color: ${colors.onPrimaryContainer}; }
.heading { ${declareFont('title')} font-size: 22pt; }
.period { font-size: 10pt; }
.note { margin-top: 4pt; font-size: 8pt; color: ${colors.textSecondary}; }
section { padding-top: 12pt; break-inside: avoid; }
section .heading { font-size: 16pt; }
section tr { padding: 1pt 0; }
footer { margin-top: 8pt; break-before: avoid; }

table { width: 100%; table-layout: fixed; border-spacing: 0; margin-top: 12pt; }
thead { break-inside: avoid; break-after: avoid; }
tr { display: flex; flex-wrap: wrap; align-items: baseline; padding: 2.5pt 0; break-inside: avoid; }
th, td { display: block; text-align: left; }

.time { width: 10%; }
.name { ${declareFont('bold')} flex: 1; }
.count, .amount, .percent, .money {
  ${declareFont('figure')}
  font-variant-numeric: tabular-nums;
  word-spacing: 1pt;
  text-align: right;
  padding-left: 4pt;
  min-width: min-content;
  overflow-wrap: normal;
}
.count { width: 8%; }
.amount { width: 14%; }
.percent { width: 10%; }
.money { width: 14%; }
.details { width: 100%; padding-left: 10%; font-size: 7.5pt; color: ${colors.textSecondary}; }
.detail { display: inline-block; margin-right: 7pt; }
.label { ${declareFont('bold')} }

.caption { justify-content: space-between; border-bottom: 1.5pt solid ${colors.primary}; }
.title { ${declareFont('title')} font-size: 12pt; }
.subtitle { ${declareFont('regular')} color: ${colors.textSecondary}; }
.headings th { ${declareFont('bold')} font-size: 7.5pt; color: ${colors.textSecondary}; }
.item { border-top: 0.5pt solid ${colors.border}; }
.total { padding: 1pt 0; break-before: avoid; }
.item + .total { padding-top: 3pt; border-top: 1pt solid ${colors.outline}; }
.total .name { ${declareFont('regular')} }
`;
