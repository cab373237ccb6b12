<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Haulyard API</title>
  <style>
    body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; font: 15px/1.5 system-ui, sans-serif; color: #0b0d10; background: #f7f8fa; }
    a { color: #0b3aa8; }
    h2 { text-transform: capitalize; }
    details, section { margin: 0.5rem 0; padding: 0.6rem 0.9rem; border: 1px solid #e2e5ea; border-radius: 10px; background: #fff; }
    summary { cursor: pointer; font-family: monospace; }
    table { width: 100%; border-collapse: collapse; }
    td { padding: 0.3rem 0.5rem 0.3rem 0; border-top: 1px solid #e2e5ea; vertical-align: top; }
    td:first-child { font-family: monospace; }
  </style>
  <h1>Haulyard API</h1>
  <p>
    Send <code>Authorization: Bearer</code> with an API key or a session token. Amounts are integer paise. Fields marked * are required. The same
    reference is in <a href="openapi.json">openapi.json</a>.
  </p>
  <!-- content -->
</html>
