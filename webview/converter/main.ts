import './installSetImmediate';
import { converterCommandSchema, type RunCommand } from '@webview/protocol/converterCommands';
import { subscribeToApp } from '@webview/shared/bridge';
import { getErrorCode } from '@/domain/errors';
import { sendEvent, settleCall } from './appClient';
import { setScratchDirectory } from './files/scratchFiles';
import { convertBook } from './jobs/convertBook';
import { inspectFile } from './jobs/inspectFile';
import { extractEntries } from './jobs/nestedArchives';
import { renderPages } from './jobs/renderPages';

function runJob({ job, file }: RunCommand): Promise<unknown> {
    switch (job.kind) {
        case 'inspect':
            return inspectFile(file, job);
        case 'convert':
            return convertBook(file, job);
        case 'extract':
            return extractEntries(file, job);
        case 'render':
            return renderPages(file, job);
    }
}

subscribeToApp((message) => {
    const command = converterCommandSchema.parse(message);
    if (command.type !== 'run') return settleCall(command);

    setScratchDirectory(command.scratchDirectory);
    runJob(command).then(
        (value) => sendEvent({ type: 'success', value }),
        // An error without a code comes from a parser that met something it did not expect.
        (error: unknown) =>
            sendEvent({
                type: 'failure',
                code: getErrorCode(error, 'fileDamaged'),
                message: error instanceof Error ? error.message : String(error),
            }),
    );
});
