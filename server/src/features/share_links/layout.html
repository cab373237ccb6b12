<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta http-equiv="refresh" content="120">
<title>Haulyard trip</title>
<style>
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 480px; margin: auto; padding: 24px 16px; background: #f7f8fa; color: #0b0d10; font: 15px/1.4 "IBM Plex Sans", system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 8px; margin-bottom: 16px; font-size: 20px; font-weight: 700; }
  section { padding: 20px; border-radius: 12px; background: #0b0d10; color: #fff; }
  h1 { font-size: 30px; letter-spacing: -0.5px; }
  span { display: block; color: #5b6472; font-size: 13px; font-weight: 400; letter-spacing: 0; }
  section span, .label { color: #aeb5c0; font-size: 15px; }
  .label { font-size: 11px; font-weight: 700; letter-spacing: 1.1px; text-transform: uppercase; }
  .track { margin: 20px 0 8px; border-radius: 3px; background: #343a44; }
  .track div { height: 6px; border-radius: 3px; background: #f26b1d; }
  .lane, dl div { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
  dl:not(:empty) { margin-top: 12px; padding: 0 16px; border: 1px solid #e2e5ea; border-radius: 12px; background: #fff; }
  dl div { padding: 12px 0; }
  dl div + div { border-top: 1px solid #e2e5ea; }
  dd { font-weight: 600; text-align: right; }
</style>
<header>
  <svg width="30" height="30" viewBox="0 0 100 100" aria-hidden="true"><rect width="100" height="100" rx="22" fill="#f26b1d"/><path d="M24 26h17v17h18V26h17v48H59V57H41v17H24z"/></svg>
  Haulyard
</header>
<main><!-- content --></main>
</html>
