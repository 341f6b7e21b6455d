html,
body,
#root {
    height: 100%;
    margin: 0;
}
body {
    overflow: hidden;
    background: #f5f0e6;
}
@media (prefers-color-scheme: dark) {
    body {
        background: #0c0a09;
    }
}
#root {
    display: flex;
    /* Unlike `hidden`, this cannot be scrolled by focusing something that is animating in. */
    overflow: clip;
    contain: paint;
}
/* A phone draws no permanent scroll bars, and selects no interface text on a drag. */
* {
    scrollbar-width: none;
}
#root {
    user-select: none;
}

.page-notice {
    margin: auto;
    color: light-dark(#57534e, #a8a29e);
    color-scheme: light dark;
    font:
        16px system-ui,
        sans-serif;
}
.page-notice a {
    color: light-dark(#9a4a24, #e0a072);
}

.frame-page {
    display: flex;
    flex: 1;
    gap: 40px;
    align-items: center;
    justify-content: center;
    padding: 20px;
    background: #d9d3c7;
    color: #1c1917;
    font:
        14px/1.4 system-ui,
        sans-serif;
}
.frame-device {
    max-width: calc(100vw - 420px);
    max-height: calc(100vh - 64px);
    border: 12px solid #1c1917;
    border-radius: 36px;
    box-shadow: 0 16px 48px rgb(28 25 23 / 30%);
}
.frame-panel {
    box-sizing: border-box;
    width: 300px;
    max-height: 100%;
    padding: 20px;
    overflow-y: auto;
    border-radius: 16px;
    background: #faf6ee;
}
.frame-panel h1 {
    margin: 0;
    font-size: 20px;
}
.frame-panel p {
    margin: 4px 0 12px;
    color: #57534e;
}
.frame-panel label {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
    min-height: 38px;
}
.frame-panel select,
.frame-panel button {
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: #ede8dc;
    color: inherit;
    font: inherit;
    cursor: pointer;
}
.frame-panel select {
    width: 146px;
}
.frame-panel section {
    margin-top: 12px;
    border-top: 1px solid #e0d9cc;
}
.frame-panel figure {
    margin: 6px 0;
    overflow-wrap: anywhere;
}
.frame-panel figcaption {
    color: #57534e;
    font-size: 12px;
}
.frame-panel button {
    width: 100%;
    margin: 4px 0;
    font-weight: 600;
}
.frame-panel input {
    width: 18px;
    height: 18px;
    accent-color: #9a4a24;
}
.frame-panel h2 {
    margin: 12px 0 4px;
    color: #9a4a24;
    font-size: 12px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
}
/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
    background-color: #fff !important;
}
