import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { en } from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
});

export function describeErrorCode(code: ErrorCode): string {
    return i18n.t(code, { ns: 'errors' });
}

/** Returns the user's words for any thrown value. */
export function describeError(error: unknown, fallbackCode?: ErrorCode): string {
    return describeErrorCode(getErrorCode(error, fallbackCode));
}
