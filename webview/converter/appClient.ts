import type { ConverterCommand, RunCommand } from '@webview/protocol/converterCommands';
import type { AppCall, ConverterEvent } from '@webview/protocol/converterEvents';
import { postToApp } from '@webview/shared/bridge';
import { AppError } from '@/domain/errors';

interface PendingCall {
    resolve(value: unknown): void;
    reject(error: AppError): void;
}

const pendingCalls = new Map<number, PendingCall>();
let nextCallId = 0;

export function sendEvent(event: ConverterEvent): void {
    postToApp(event);
}

/** Resolves when the app has done the work, which keeps the page from running ahead of it. */
export function callApp(call: AppCall): Promise<unknown> {
    const callId = nextCallId++;
    return new Promise((resolve, reject) => {
        pendingCalls.set(callId, { resolve, reject });
        sendEvent({ type: 'call', callId, call });
    });
}

export function settleCall(command: Exclude<ConverterCommand, RunCommand>): void {
    const pendingCall = pendingCalls.get(command.callId);
    pendingCalls.delete(command.callId);
    if (command.type === 'reply') pendingCall?.resolve(command.value);
    else pendingCall?.reject(new AppError(command.code, command.message));
}
