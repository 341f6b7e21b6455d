:root {
    --background: #f5f0e6;
    --surface: #faf6ee;
    --inset: #ede8dc;
    --border: #d3cab9;
    --text: #1c1917;
    --secondary: #57534e;
    --accent: #9a4a24;
    --error: #b91c1c;
    --success: #166534;
    color-scheme: light dark;
}
@media (prefers-color-scheme: dark) {
    :root {
        --background: #0c0a09;
        --surface: #1c1917;
        --inset: #292524;
        --border: #44403c;
        --text: #f5f0e6;
        --secondary: #a8a29e;
        --accent: #e0a072;
        --error: #f87171;
        --success: #86d39a;
    }
}
* {
    box-sizing: border-box;
    margin: 0;
}
[hidden] {
    display: none !important;
}
body {
    background: var(--background);
    color: var(--text);
    font:
        16px/1.4 system-ui,
        sans-serif;
}
main {
    display: grid;
    gap: 16px;
    max-width: 600px;
    margin: 0 auto;
    padding: 12vh 20px 40px;
}
h1 {
    margin-bottom: 8px;
    font:
        600 34px/1.15 Georgia,
        serif;
}
p,
span,
footer {
    color: var(--secondary);
}
footer {
    font-size: 14px;
    text-align: center;
}
.brand {
    color: var(--accent);
    font-size: 13px;
    font-weight: 700;
    letter-spacing: 1.5px;
    text-transform: uppercase;
}
.card {
    display: grid;
    gap: 10px;
    padding: 24px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
}
.error,
[data-state='failed'] span {
    color: var(--error);
}
[data-state='succeeded'] span {
    color: var(--success);
}
label {
    font-weight: 600;
}
button {
    min-height: 48px;
    padding: 0 20px;
    border: 0;
    border-radius: 12px;
    background: var(--text);
    color: var(--background);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}
:focus-visible,
#drop-zone:focus-within {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}
#pin:focus-visible {
    outline-offset: -2px;
}
#pin {
    width: 100%;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: var(--inset);
    color: inherit;
    font:
        700 32px system-ui,
        sans-serif;
    letter-spacing: 10px;
    text-align: center;
}
#drop-zone {
    justify-items: center;
    padding: 48px 24px;
    border: 2px dashed var(--border);
    font-weight: 400;
    text-align: center;
    cursor: pointer;
}
#drop-zone:hover,
.dragging #drop-zone {
    border-color: var(--accent);
}
#drop-zone svg {
    width: 72px;
    padding: 20px;
    border-radius: 50%;
    background: var(--inset);
    fill: none;
    stroke: var(--accent);
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
}
#file-input {
    position: absolute;
    width: 1px;
    opacity: 0;
}
#file-list {
    display: grid;
    gap: 8px;
    padding: 0;
}
li.card {
    grid-template-columns: 1fr auto;
    gap: 2px 12px;
    padding: 12px 16px;
    border-radius: 12px;
    overflow-wrap: anywhere;
}
li span {
    grid-column: 1;
    font-size: 14px;
}
li button {
    grid-area: 1 / 2 / 3;
    align-self: center;
    min-height: 44px;
}
progress {
    grid-column: 1 / -1;
    width: 100%;
    accent-color: var(--accent);
}
li:not([data-state='receiving']) progress {
    display: none;
}
