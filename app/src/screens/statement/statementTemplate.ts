/** A Mustache template. Only the escaping form of a tag, with two braces, may be used. */
export const STATEMENT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{title}}, {{period}}</title>
<style media="print">@page { margin: 14mm; }</style>
<style>{{> styles}}</style>
</head>
<body>
<main>
  <header>
    <div>
      <p class="bank">{{bankName}}</p>
      <h1>{{title}}</h1>
      <p>{{period}}</p>
    </div>
    <div class="closing">
      <p>On {{lastDay}}</p>
      <strong>{{closing}}</strong>
    </div>
  </header>

  <table class="summary">
    <thead>
      <tr><th>Summary</th>{{#accounts}}<th class="amount">{{name}}</th>{{/accounts}}<th class="amount">Together</th></tr>
    </thead>
    <tbody>
      {{#summary}}
      <tr><th scope="row">{{label}}</th>{{#amounts}}<td class="amount">{{.}}</td>{{/amounts}}</tr>
      {{/summary}}
    </tbody>
  </table>

  {{#chart}}
  <section class="chart">
    <h2>How my money has grown</h2>
    <svg viewBox="0 0 {{width}} {{height}}" role="img" aria-label="Chart of the balance over time">
      <pattern id="hatch" width="5" height="5" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
        <rect width="5" height="5" fill="{{palette.sun}}"/>
        <rect width="1.5" height="5" fill="{{palette.interest}}"/>
      </pattern>
      {{#moneyTicks}}
      <line x1="{{plot.left}}" x2="{{plot.right}}" y1="{{y}}" y2="{{y}}"/>
      <text x="{{plot.left}}" y="{{y}}" dx="-8" dy="4" text-anchor="end">{{label}}</text>
      {{/moneyTicks}}
      {{#dateTicks}}
      <text x="{{x}}" y="{{plot.bottom}}" dy="18" text-anchor="middle">{{label}}</text>
      {{/dateTicks}}
      {{#layers}}<path class="{{key}}" d="{{path}}"/>{{/layers}}
    </svg>
    <ul>
      {{#layers}}
      <li><svg viewBox="0 0 14 14" aria-hidden="true"><rect class="{{key}}" width="14" height="14" rx="3"/></svg>{{name}} <b>{{amount}}</b></li>
      {{/layers}}
    </ul>
  </section>
  {{/chart}}

  <section class="question">
    <h2>Something to talk about</h2>
    <p>{{question}}</p>
  </section>

  <section>
    <h2>How the interest was worked out</h2>
    <p class="muted">Each sum starts from the balance at the end of the month. A yearly rate is divided by 12.</p>
    {{#accounts}}
    {{#sums.length}}
    <table class="sums">
      <thead><tr><th>{{name}}</th><th>Interest</th><th>Bonus</th></tr></thead>
      <tbody>{{#sums}}<tr><td>{{month}}</td><td>{{base}}</td><td>{{bonus}}</td></tr>{{/sums}}</tbody>
    </table>
    {{/sums.length}}
    {{#hasImportedInterest}}<p>{{name}}: interest from an imported file is listed with the entries.</p>{{/hasImportedInterest}}
    {{^sums}}{{^hasImportedInterest}}<p>{{name}}: no interest has been calculated for {{period}} yet.</p>{{/hasImportedInterest}}{{/sums}}
    {{/accounts}}
  </section>

  {{#accounts}}
  <section class="account">
    <h2>{{name}}</h2>
    <table class="entries">
      <thead>
        <tr><th>Date</th><th>Entry</th><th class="amount">Amount</th><th class="amount">Balance</th></tr>
      </thead>
      <tbody>
        <tr class="muted"><td></td><td>At the start{{^entries}}, and no entries since{{/entries}}</td><td></td><td class="amount">{{opening}}</td></tr>
        {{#entries}}
        <tr><td>{{date}}</td><td><bdi>{{note}}</bdi> <span class="muted">{{kind}}</span></td><td class="amount {{tone}}">{{amount}}</td><td class="amount">{{balance}}</td></tr>
        {{/entries}}
      </tbody>
    </table>
  </section>
  {{/accounts}}
</main>
</body>
</html>
`;
