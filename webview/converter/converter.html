<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; script-src 'self' file: blob: 'wasm-unsafe-eval'; worker-src 'self' file: blob:; connect-src 'self' file: blob: data:; img-src blob: data:; font-src blob: data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
        />
        <title>Converter</title>
    </head>
    <body>
        <script src="converter.js"></script>
    </body>
</html>
