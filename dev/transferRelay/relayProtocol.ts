export const RELAY_PORT_OFFSET = 2;

export type RelayEvent =
    | { readonly type: 'listening'; readonly port: number }
    | { readonly type: 'connection'; readonly id: number; readonly remoteAddress: string }
    | { readonly type: 'data'; readonly id: number; readonly base64: string }
    | { readonly type: 'close'; readonly id: number };

export type RelayCommand =
    | { readonly type: 'end'; readonly id: number; readonly text: string }
    | { readonly type: 'destroy'; readonly id: number };
