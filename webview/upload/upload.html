<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Send books to Inkleaf</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="upload.css" />
    </head>
    <body>
        <main>
            <p class="brand">Inkleaf</p>
            <h1>Send books to your library</h1>
            <form id="pin-form" class="card">
                <label for="pin">PIN</label>
                <p>Enter the 6 digits shown on the Wi-Fi transfer screen.</p>
                <input
                    id="pin"
                    inputmode="numeric"
                    autocomplete="off"
                    pattern="\s*(\d\s*){6}"
                    maxlength="8"
                    required
                    autofocus
                    aria-describedby="pin-error"
                />
                <p id="pin-error" class="error" role="alert"></p>
                <button>Connect</button>
            </form>
            <label id="drop-zone" class="card" hidden>
                <svg viewBox="0 0 24 24" aria-hidden="true">
                    <path d="M12 16V4M7 9l5-5 5 5M4 16v4h16v-4" />
                </svg>
                <strong>Drop files here, or choose them</strong>
                <span>Books, documents, comics and archives, up to 2 GB each</span>
                <input id="file-input" type="file" multiple />
            </label>
            <ul id="file-list" aria-label="Files"></ul>
            <footer>Files go straight to your device over your own network.</footer>
        </main>
        <template id="file-row">
            <li class="card">
                <strong></strong>
                <span role="status"></span>
                <button type="button" hidden>Retry</button>
                <progress value="0"></progress>
            </li>
        </template>
        <script src="upload.js"></script>
    </body>
</html>
