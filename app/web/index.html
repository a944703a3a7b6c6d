<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="A pretend family bank where children watch their savings grow."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EEF3E6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111A13" media="(prefers-color-scheme: dark)" />
    <title>Children Savings</title>
    <link
      rel="preload"
      href="/fonts/Fraunces-SemiBold-latin.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to open your family bank.</noscript>
    <div id="root"></div>
  </body>
</html>
