import { createSerialQueue } from '@/utils/serialQueue';
import type { UploadStatus } from '../protocol/upload';
import { checkPin, RequestError, sendFile, waitForImport } from './uploadClient';

function getElement<Type extends Element>(selector: string, parent: ParentNode = document): Type {
    const element = parent.querySelector<Type>(selector);
    if (!element) throw new Error(`no element matches ${selector}`);
    return element;
}

const pinForm = getElement<HTMLFormElement>('#pin-form');
const pinInput = getElement<HTMLInputElement>('#pin');
const dropZone = getElement<HTMLElement>('#drop-zone');
const fileInput = getElement<HTMLInputElement>('#file-input');

const enqueue = createSerialQueue();
let acceptedPin: string | null = null;

function setAcceptedPin(pin: string | null, errorMessage = ''): void {
    acceptedPin = pin;
    pinForm.hidden = pin !== null;
    dropZone.hidden = pin === null;
    getElement('#pin-error').textContent = errorMessage;
}

async function connect(pin: string): Promise<void> {
    try {
        await checkPin(pin);
        setAcceptedPin(pin);
    } catch (error) {
        setAcceptedPin(null, (error as RequestError).message);
        pinInput.select();
    }
}

function uploadFile(file: File, row: HTMLElement): void {
    function showState(state: UploadStatus['state'] | 'waiting', message: string): void {
        row.dataset.state = state;
        getElement('span', row).textContent = message;
        getElement<HTMLElement>('button', row).hidden = state !== 'failed';
    }

    function showStatus({ state, receivedSize, message }: UploadStatus): void {
        const fraction = receivedSize / file.size;
        getElement<HTMLProgressElement>('progress', row).value = fraction;
        showState(
            state,
            message ??
                (state === 'receiving'
                    ? `Sending… ${Math.floor(fraction * 100)}%`
                    : 'Adding to your library…'),
        );
        // The phone has rejected the complete file, so sending it again would change nothing.
        if (receivedSize === file.size) getElement<HTMLElement>('button', row).hidden = true;
    }

    function showFailure(error: unknown): void {
        if (!(error instanceof RequestError))
            return showState('failed', 'This couldn’t be read. Send files, not folders.');
        showState('failed', error.message);
        // The transfer was started again, with a new PIN. Further tries with the old one would lock it.
        if (error.status === 401) setAcceptedPin(null, error.message);
    }

    showState('waiting', 'Waiting');
    enqueue(async () => {
        const pin = acceptedPin;
        if (pin === null) return showState('failed', 'Enter the PIN, then retry.');
        const status = await sendFile(pin, file, showStatus);
        waitForImport(pin, status).then(showStatus, showFailure);
    }).catch(showFailure);
}

function addFiles(files: FileList | null | undefined): void {
    for (const file of files ?? []) {
        const row = getElement(
            'li',
            getElement<HTMLTemplateElement>('#file-row').content,
        ).cloneNode(true) as HTMLElement;
        getElement('strong', row).textContent = file.name;
        getElement('button', row).addEventListener('click', () => uploadFile(file, row));
        getElement('#file-list').append(row);
        uploadFile(file, row);
    }
}

pinForm.addEventListener('submit', (event) => {
    event.preventDefault();
    void connect(pinInput.value.replace(/\s/g, ''));
});
fileInput.addEventListener('change', () => {
    addFiles(fileInput.files);
    fileInput.value = '';
});
for (const eventName of ['dragover', 'dragleave', 'drop'] as const) {
    window.addEventListener(eventName, (event) => {
        event.preventDefault();
        document.body.classList.toggle('dragging', eventName === 'dragover');
        if (eventName === 'drop') addFiles(event.dataTransfer?.files);
    });
}

// The QR code carries the PIN in the fragment, which is kept out of the browser's history.
const scannedPin = location.hash.slice(1);
history.replaceState(null, '', '/');
if (/^\d{6}$/.test(scannedPin)) void connect(scannedPin);
