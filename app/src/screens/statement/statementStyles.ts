/** A Mustache partial. It styles nothing above `main`, so it also works inside a shadow root. */
export const STATEMENT_STYLES = `
main {
  max-width: 720px;
  margin: 0 auto;
  color: {{palette.onSurface}};
  font: 13px/1.4 system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1, h2, p, ul { margin: 0; padding: 0; }
h1, h2, .bank { font-family: Fraunces-SemiBold, Georgia, serif; font-weight: 600; }
h1, .bank, bdi, .question { overflow-wrap: anywhere; }
h1 { font-size: 30px; line-height: 1.2; }
h2 { margin-bottom: 4px; color: {{palette.primary}}; font-size: 18px; break-after: avoid; }
section { margin-top: 16px; }
header, .question { padding: 16px 24px; border-radius: 28px 6px; break-inside: avoid; }
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  background: {{palette.primaryContainer}};
  font-size: 15px;
}
.bank { color: {{palette.primary}}; font-size: 17px; }
.closing strong { color: {{palette.primary}}; font-size: 40px; line-height: 1.1; }
.question { background: {{palette.interestContainer}}; font-size: 16px; }
.question h2 { color: {{palette.interest}}; }

table { width: 100%; border-collapse: collapse; }
tr, .account, .chart { break-inside: avoid; }
th, td {
  padding: 3px 6px;
  border-bottom: 1px solid {{palette.outlineVariant}};
  font-weight: inherit;
  text-align: left;
  vertical-align: top;
}
tr > :first-child { padding-left: 0; }
tr > :last-child { padding-right: 0; }
thead th { border-bottom: 2px solid {{palette.primary}}; font-weight: 600; }
.amount { width: 15%; text-align: right; white-space: nowrap; }
.summary { margin-top: 16px; }
.summary .amount { width: 20%; }
.summary tbody tr:last-child { font-weight: 700; }
.sums { margin-top: 8px; table-layout: fixed; }
.sums tr > :first-child, .entries tr > :first-child { width: 88px; white-space: nowrap; }
bdi:not(:empty) + span::before { content: '· '; }
.muted { color: {{palette.onSurfaceVariant}}; }
td.moneyIn { color: {{palette.moneyIn}}; }
td.moneyOut { color: {{palette.moneyOut}}; }
td.interest { color: {{palette.interest}}; }

.chart > svg { display: block; width: 100%; overflow: visible; }
.chart line { stroke: {{palette.outlineVariant}}; }
.chart text { fill: {{palette.onSurfaceVariant}}; font-size: 12px; }
.chart .putIn { fill: {{palette.primary}}; }
.chart .interest { fill: {{palette.sun}}; }
.chart .compound { fill: url(#hatch); }
.chart ul { display: flex; flex-wrap: wrap; justify-content: center; gap: 4px 24px; margin-top: 4px; }
.chart li { display: flex; align-items: center; gap: 6px; }
.chart li svg { width: 14px; }
`;
