import type { Language } from '@entretempo/domain';
import { PALETTES } from '../../theme/tokens';
import { html, type Markup } from './markup';

const colors = PALETTES.light;

const STYLES = `
  @page { size: A4; margin: 16mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 9pt sans-serif; } }
  body { margin: 0; color: ${colors.text}; font: 10pt/1.45 Inter, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { display: flex; justify-content: space-between; gap: 16pt; padding: 12pt 16pt; border-radius: 12pt; background: ${colors.primary}; color: ${colors['on-primary']}; font-size: 12pt; }
  header span { flex: none; }
  h1 { margin: 14pt 0 0; font-size: 20pt; }
  h2 { margin: 18pt 0 6pt; color: ${colors.primary}; font-size: 12pt; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
  th { color: ${colors.subtle}; font-size: 9pt; }
  col { width: 19%; }
  col + col { width: 15%; }
  th span { float: right; font-weight: normal; }
  tr { break-inside: avoid; }
  footer { margin-top: 18pt; font-size: 9pt; }
  .subtle { color: ${colors.subtle}; }
  .text { white-space: pre-wrap; }
  .figures { display: flex; gap: 8pt; margin-top: 12pt; }
  .figures div { flex: 1; padding: 8pt 10pt; border-radius: 10pt; background: ${colors.background}; }
  .figures b { display: block; font-size: 14pt; }
`;

/** Wraps `body` in a printable document that can run no script and load no resource. */
export function buildReportPage(language: Language, title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${{ source: `<style>${STYLES}</style>` }}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
