import { getIpAddressAsync } from 'expo-network';
import TcpSocket from 'react-native-tcp-socket';
import { isPrivateAddress } from '@/domain/networkAddress';
import { listenOnServer } from '../socketServer';
import type { FileStore } from '../storage';
import type { TransferServices } from '../transfer';
import { installPages } from './installPages';

export function createDeviceTransferServices(files: FileStore): TransferServices {
    return {
        // The network type can be VPN or cellular while Wi-Fi works, so only the address decides.
        async findWifiAddress() {
            const address = await getIpAddressAsync();
            return isPrivateAddress(address) ? address : null;
        },
        listenTcp: (host, port, accept) =>
            listenOnServer(TcpSocket.createServer({}), host, port, accept),
        readUploadPage: async () => files.readText(`${await installPages()}/upload.html`),
    };
}
